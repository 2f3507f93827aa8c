import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import type { Feature } from '@/ui/feature-list';
import { IconTile } from '@/ui/icon-tile';
import { RowText } from '@/ui/row-text';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

const IS_ANDROID = Platform.OS === 'android';

const SECTIONS: { title: string; facts: Feature[] }[] = [
  {
    title: 'What is stored, and where',
    facts: [
      {
        icon: NotebookPen,
        title: 'Your log',
        description:
          'Your cycles, doses, measurements, notes and settings are in Planner’s private storage on this phone.',
      },
      {
        icon: ImageIcon,
        title: 'Your photos',
        description:
          'They are in the same storage, without location or camera details. Planner never adds them to your gallery.',
      },
      {
        icon: KeyRound,
        title: 'Your trial and purchase',
        description: 'The trial’s start and the store’s receipt are in the phone’s secure storage.',
      },
    ],
  },
  {
    title: 'What leaves this phone',
    facts: [
      {
        icon: Share,
        title: 'Files that you export',
        description: 'They go only where you send them.',
      },
      {
        icon: Store,
        title: 'Purchase checks',
        description: `Planner asks ${IS_ANDROID ? 'Google Play' : 'the App Store'} for the price and whether you have paid. Nothing from your log is sent.`,
      },
    ],
  },
  {
    title: 'What others can see',
    facts: [
      {
        icon: Bell,
        title: 'Neutral reminders',
        description: 'They say “Scheduled reminder” and never name what you take.',
      },
      {
        icon: EyeOff,
        title: 'Nothing in the app switcher',
        description: IS_ANDROID
          ? 'Planner’s screen is hidden there. This also blocks screenshots.'
          : 'Planner’s screen is hidden there.',
      },
      {
        icon: Lock,
        title: 'An optional app lock',
        description:
          'It asks for your face, fingerprint or passcode when Planner opens, and after a minute away.',
      },
    ],
  },
  {
    title: 'Keeping and deleting',
    facts: [
      {
        icon: CloudOff,
        title: 'No automatic backup',
        description: `Your log is left out of ${IS_ANDROID ? 'Google' : 'iCloud'} backups and phone transfers. An export is your only backup.`,
      },
      {
        icon: Trash,
        title: 'Delete it any time',
        description:
          '“Clear all data” erases your log and photos, and so does deleting Planner. Files that you exported stay where you sent them.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader />}>
      <PageTitle
        title="Privacy"
        subtitle="Planner has no account, server, ads or trackers. Nobody, including its makers, receives what you log."
      />
      {SECTIONS.map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <Card>
            {section.facts.map(({ icon, title, description }) => (
              <View key={title} style={styles.fact}>
                <IconTile icon={icon} />
                <RowText title={title} subtitle={description} />
              </View>
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.md },
});
