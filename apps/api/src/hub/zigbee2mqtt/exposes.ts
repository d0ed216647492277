import type { Feature } from './payload-schemas';
import type { PropertyBinding } from './property-bindings';

const ACCESS_PUBLISHED = 1;
const ACCESS_SETTABLE = 2;
const ACCESS_GETTABLE = 4;

export type PublishedFeature = Feature & { property: string };

export function isPublished<Candidate extends Feature>(
  feature: Candidate,
): feature is Candidate & PublishedFeature {
  return feature.property !== undefined && (feature.access & ACCESS_PUBLISHED) !== 0;
}

export function findFeature(features: Feature[], name: string): PublishedFeature | undefined {
  return features.filter(isPublished).find((feature) => feature.name === name);
}

export function findSettableFeature(
  features: Feature[],
  name: string,
): PublishedFeature | undefined {
  return findFeature(
    features.filter((feature) => (feature.access & ACCESS_SETTABLE) !== 0),
    name,
  );
}

export function bindFeature(feature: PublishedFeature): PropertyBinding {
  return { property: feature.property, isGettable: (feature.access & ACCESS_GETTABLE) !== 0 };
}

export function bindBinaryFeature(feature: PublishedFeature): PropertyBinding {
  return {
    ...bindFeature(feature),
    trueValues: [feature.value_on ?? true],
    falseValues: [feature.value_off ?? false],
  };
}

export function bindFeatureByName(features: Feature[], name: string): PropertyBinding | undefined {
  const feature = findFeature(features, name);
  return feature && bindFeature(feature);
}
