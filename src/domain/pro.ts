import type { Entitlement } from './model';

export const FREE_PROPERTY_LIMIT = 3;

/** Everything that Pro unlocks. Every lock in the app names one of these. */
export const PRO_FEATURES = ['unlimited', 'rights', 'roi', 'compare', 'share'] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export function isUnlocked(entitlement: Entitlement, feature: ProFeature): boolean {
  const owned: readonly ProFeature[] = entitlement.isPro ? PRO_FEATURES : [];
  return owned.includes(feature);
}

export function canAddProperty(entitlement: Entitlement, propertyCount: number): boolean {
  return propertyCount < FREE_PROPERTY_LIMIT || isUnlocked(entitlement, 'unlimited');
}
