import sortBy from 'lodash/sortBy';

import type { Translate } from '@/locales';

import { limitFor } from './limits';
import type { FieldLayout, Report, Slot } from './schemas';
import { SECTIONS, type Section } from './enums';

const inOrder = (slots: Slot[]) => sortBy(slots, [(slot) => SECTIONS.indexOf(slot.section), 'order']);

export const enabledSlots = (slots: Slot[]) => inOrder(slots.filter((slot) => slot.enabled));

/** The slots that this tier can tick. */
export const usableSlots = (slots: Slot[], pro: boolean) =>
  enabledSlots(slots).slice(0, limitFor('tasks', pro));

export const tickedSlotIds = (checks: Report['checks']) =>
  checks.filter((check) => check.checked).map((check) => check.slotId);

export const withTicks = (checks: Report['checks'], slotIds: string[], checked: boolean) => [
  ...checks.filter((check) => !slotIds.includes(check.slotId)),
  ...(checked ? slotIds.map((slotId) => ({ slotId, checked })) : []),
];

/** The heading that prints. A customer would not understand "Middle Block". */
export const sectionHeading = (section: Section, layout: FieldLayout | undefined, t: Translate) =>
  layout?.headings?.[section] ?? t(section === 'middleBlock' ? 'section.nextSteps' : `section.${section}`);

export function groupBySection(slots: Slot[], layout?: FieldLayout): { section: Section; slots: Slot[] }[] {
  const ordered = sortBy(slots, 'order');
  return SECTIONS.map((section) => ({
    section,
    slots: ordered.filter((slot) => (layout?.slotSections?.[slot.id] ?? slot.section) === section),
  })).filter((group) => group.slots.length > 0);
}

/** Gives the slots of one section the order of `sequence`. */
export const reorderSlots = (slots: Slot[], sequence: Slot[]) =>
  slots.map((slot) => {
    const order = sequence.findIndex(({ id }) => id === slot.id);
    return order < 0 ? slot : { ...slot, order };
  });
