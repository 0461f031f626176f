import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { LANGUAGES } from '@/constants/languages';
import { translator, type Translate } from '@/locales';

import { OPTIONAL_BLOCKS, type LayoutBlock, type Section } from './enums';
import { isBlank, oneLine } from './formats';
import type { FieldLayout, Setup, Slot } from './schemas';
import { STANDARD_LAYOUT } from './setup';
import { groupBySection, sectionHeading } from './slots';

/** All that the Template screen edits. */
export type TemplateSettings = Pick<Setup, 'template' | 'slots'>;

// iOS types a curly apostrophe where the defaults have a straight one.
const comparable = (text: string) => text.normalize().replace(/\s/g, '').replace(/’/g, "'");

const isDefaultText = (text: string, defaultText: (t: Translate) => string) =>
  LANGUAGES.some((language) => comparable(defaultText(translator(language))) === comparable(text));

/** A slot that is given its default's text, in any language, follows the language again. */
export function renamedSlot({ defaultKey, renamedFrom, ...slot }: Slot, text: string): Slot {
  const key = defaultKey ?? renamedFrom;
  const named = { ...slot, label: oneLine(text) };
  if (!key) return named;
  return isDefaultText(text, (t) => t(`task.${key}`))
    ? { ...named, defaultKey: key }
    : { ...named, renamedFrom: key };
}

export const slotsIn = (section: Section, slots: Slot[], layout?: FieldLayout) =>
  groupBySection(slots, layout).find((group) => group.section === section)?.slots ?? [];

export const isStandardLayout = ({ order, ...changes }: FieldLayout = STANDARD_LAYOUT) =>
  isEqual(order, STANDARD_LAYOUT.order) && Object.values(changes).every((change) => isEmpty(change));

export const withSlot = (
  settings: TemplateSettings,
  id: string,
  change: (slot: Slot) => Slot,
): TemplateSettings => ({
  ...settings,
  slots: settings.slots.map((slot) => (slot.id === id ? change(slot) : slot)),
});

function withLayout(
  settings: TemplateSettings,
  change: (layout: FieldLayout) => Partial<FieldLayout>,
): TemplateSettings {
  const layout = settings.template.layout ?? STANDARD_LAYOUT;
  return { ...settings, template: { ...settings.template, layout: { ...layout, ...change(layout) } } };
}

/** Last in `section`, unless `order` says otherwise. The slot keeps its own section, by which free counts. */
export function withSlotMoved(settings: TemplateSettings, slot: Slot, section: Section, order?: number) {
  const last = slotsIn(section, settings.slots, settings.template.layout).at(-1);
  const placed = withSlot(settings, slot.id, (old) => ({
    ...old,
    order: order ?? (last ? last.order + 1 : 0),
  }));
  return withLayout(placed, ({ slotSections }) => ({
    slotSections:
      section === slot.section ? omit(slotSections, slot.id) : { ...slotSections, [slot.id]: section },
  }));
}

/** An empty heading, or the default's text, follows the language again. */
export function withHeading(settings: TemplateSettings, section: Section, text: string) {
  const standard = isBlank(text) || isDefaultText(text, (t) => sectionHeading(section, undefined, t));
  return withLayout(settings, ({ headings }) => ({
    headings: standard ? omit(headings, section) : { ...headings, [section]: oneLine(text) },
  }));
}

export const withBlockShown = (settings: TemplateSettings, block: LayoutBlock, shown: boolean) =>
  withLayout(settings, ({ hidden }) => ({
    hidden: OPTIONAL_BLOCKS.filter((other) => (other === block ? !shown : hidden.includes(other))),
  }));

export const withBlockAt = (settings: TemplateSettings, block: LayoutBlock, index: number) =>
  withLayout(settings, ({ order }) => {
    const others = order.filter((other) => other !== block);
    return { order: [...others.slice(0, index), block, ...others.slice(index)] };
  });
