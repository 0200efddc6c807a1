// Writes the styles that UI Kitten would otherwise compute from Eva's mapping at every launch.
import { writeFileSync } from 'node:fs';

import { mapping } from '@eva-design/eva';
import { SchemaProcessor } from '@eva-design/processor';

import { FONT_FAMILY, TONES } from 'constants/theme/themes';
import typeScale from 'constants/theme/typeScale.json';

const OUTPUT_PATH = 'constants/theme/compiledMapping.json';

type Schema = Parameters<SchemaProcessor['process']>[0];
type ComponentMapping = Schema['components'][string];
type Style = Record<string, string | number>;
/** Styles by variant, by variant group. The first variant of a group is its default. */
type VariantGroups = Record<string, Record<string, Style>>;

function replaceVariants(
  component: ComponentMapping,
  baseStyle: Style,
  variantGroups: VariantGroups,
): ComponentMapping {
  const declarations = Object.entries(variantGroups).map(([group, variants]) => [
    group,
    Object.fromEntries(
      Object.keys(variants).map((name, index) => [name, { default: index === 0 }]),
    ),
  ]);
  return {
    meta: {
      ...component.meta,
      parameters: { ...component.meta.parameters, lineHeight: { type: 'number' } },
      appearances: { default: { default: true } },
      variantGroups: Object.fromEntries(declarations),
    },
    appearances: { default: { mapping: baseStyle, variantGroups } },
  };
}

function mapTonesTo(property: string): Record<string, Style> {
  return Object.fromEntries(TONES.map(tone => [tone, { [property]: `text-${tone}-color` }]));
}

const { Layout, Spinner, Text } = mapping.components as Record<
  'Layout' | 'Spinner' | 'Text',
  ComponentMapping
>;
const components = {
  Layout,
  Spinner: replaceVariants(
    Spinner,
    { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
    { status: mapTonesTo('borderColor') },
  ),
  Text: replaceVariants(
    Text,
    { fontFamily: FONT_FAMILY },
    { category: typeScale, status: mapTonesTo('color') },
  ),
};

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(new SchemaProcessor().process({ ...mapping, components })),
);
