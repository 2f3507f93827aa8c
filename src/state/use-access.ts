import { useAtomValue } from 'jotai';

import { getAccess, type Access } from '@/domain/entitlement';
import type { Now } from '@/domain/time';

import { entitlementAtom } from './runtime-atoms';

export function useAccess(now: Now): Access {
  return getAccess(useAtomValue(entitlementAtom), now);
}
