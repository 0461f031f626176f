import fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { SECTIONS } from '@/domain/enums';
import { setupSchema } from '@/domain/schemas';
import { initialSetup, slotLabel } from '@/domain/setup';
import { usableSlots } from '@/domain/slots';
import { isStandardLayout, renamedSlot, slotsIn, withHeading, withSlotMoved } from '@/domain/templateEdits';
import { newId } from '@/platform/ids';

const setup = initialSetup(
  { language: 'en', companyName: 'Muster', address: '', ownName: '' },
  newId,
  new Date(),
);
const [repair] = setup.slots;

test.each(LANGUAGES)('every default typed in %s is the default again, however it is spaced', (language) => {
  for (const slot of setup.slots) {
    const text = slotLabel(slot, language);
    const own = renamedSlot(slot, `${text} roof`);
    expect([own.defaultKey, own.renamedFrom]).toEqual([undefined, slot.defaultKey]);
    for (const typed of [
      text,
      ` ${text.replace(/ /g, '\u00a0 ')}\n`,
      text.replace(' / ', '/'),
      text.replace("'", '’').normalize('NFD'),
    ]) {
      const { defaultKey, renamedFrom } = renamedSlot(own, typed);
      expect([typed, defaultKey, renamedFrom]).toEqual([typed, slot.defaultKey, undefined]);
    }
  }
});

test("another checkbox's default is a name like any other", () => {
  expect(slotLabel(renamedSlot(repair, 'Cleaning'), 'de')).toBe('Cleaning');
});

test('a layout whose changes were all taken back is the standard one', () => {
  const changed = withHeading(withSlotMoved(setup, repair, 'billing'), 'middleBlock', 'To do');
  expect(isStandardLayout(changed.template.layout)).toBe(false);
  const back = withHeading(withSlotMoved(changed, repair, 'typeOfWork'), 'middleBlock', 'Weiteres  Vorgehen');
  expect(isStandardLayout(back.template.layout)).toBe(true);
});

test('after any moves each checkbox stands once, the moved one last, and free has the first six that it is shown', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...setup.slots), fc.constantFrom(...SECTIONS)), {
    maxLength: 40,
    size: 'max',
  });
  const listed = (slots, layout) => SECTIONS.flatMap((section) => slotsIn(section, slots, layout));
  fc.assert(
    fc.property(moves, (steps) => {
      let now = setup;
      for (const [slot, section] of steps) {
        now = setupSchema.parse(withSlotMoved(now, slot, section));
        expect(slotsIn(section, now.slots, now.template.layout).at(-1).id).toBe(slot.id);
      }
      expect(new Set(listed(now.slots, now.template.layout)).size).toBe(19);
      expect(usableSlots(now.slots, false)).toEqual(listed(now.slots).slice(0, 6));
    }),
    { seed: 7, numRuns: 40 },
  );
});
