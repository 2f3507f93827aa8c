import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import Ruler from 'lucide-react-native/icons/ruler';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Zap from 'lucide-react-native/icons/zap';

/**
 * Each `addPath` creates an entry, on the `date` in its query or else today. All but the photo's
 * also open an existing entry, given its `entryId`.
 */
export const ENTRY_KINDS = {
  checkIn: { title: 'Check-in', icon: Smile, addPath: '/check-in' },
  metric: { title: 'Metric', icon: Ruler, addPath: '/metric' },
  sideEffect: { title: 'Side effect', icon: Zap, addPath: '/side-effect' },
  journal: { title: 'Journal', icon: PenLine, addPath: '/journal' },
  photo: { title: 'Photo', icon: Camera, addPath: '/add-photo' },
} as const;

export type EntryKind = keyof typeof ENTRY_KINDS;
