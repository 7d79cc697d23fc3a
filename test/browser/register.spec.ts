import {
  clickButton,
  clickTab,
  fillField,
  getButton,
  getText,
  navigateTo,
  setOffline,
} from './support/device';
import {expect, test} from './support/fixtures';

const enterMovement = async (page, movement, fieldName, quantity) => {
  await clickButton(page, movement);
  await fillField(page, fieldName, quantity);
  await clickButton(page, 'Enter in the register');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

const witnessEntry = async page => {
  await clickButton(page, 'Witness');
  await clickButton(page.getByRole('dialog'), 'Witness');
  await expect(getButton(page, 'Witness')).toHaveCount(0);
};

/** Lets the next submission reach the server but loses its answer, so the device sends it again. */
const dropNextAnswer = page =>
  page.route(
    '**/submitEntries',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

test('a delivery of 28 and three witnessed doses leave 25, and a count of 24 alerts', async ({
  openDevice,
  home,
  setClock,
}) => {
  const prescriptionId = await home.prescribe({
    drug: 'Morphine',
    slots: ['morning', 'afternoon', 'evening'],
    unitsPerDose: 1,
  });
  const registerPath = `/register/${prescriptionId}`;
  const carer = await openDevice(home.care);
  const nurse = await openDevice(home.nurse, {path: registerPath, hasDevBar: true});
  await enterMovement(nurse, 'Delivery', 'Units delivered', '28');
  await witnessEntry(carer);
  await clickButton(nurse, 'Back');
  await clickTab(nurse, 'Round');

  for (const time of ['08:00', '14:00']) {
    setClock(time);
    await clickButton(nurse, `Give Morphine 5 mg, due ${time}`);
    await witnessEntry(carer);
  }
  setClock('20:00');
  await expect(getButton(nurse, 'Give Morphine 5 mg, due 20:00')).toBeVisible();
  await setOffline(nurse, true);
  await clickButton(nurse, 'Give Morphine 5 mg, due 20:00');
  await dropNextAnswer(nurse);
  await setOffline(nurse, false);
  await witnessEntry(carer);
  await expect(getText(nurse, /pending/i)).toHaveCount(0);

  await navigateTo(nurse, registerPath);
  await expect(getText(nurse, 'In stock: 25')).toBeVisible();
  await expect(getText(nurse, 'Witness: Tomás Ferreira')).toHaveCount(4);
  await enterMovement(nurse, 'Count', 'Units counted', '24');
  await expect(getText(carer, 'Counted 24 · balance 25').first()).toBeVisible();
});
