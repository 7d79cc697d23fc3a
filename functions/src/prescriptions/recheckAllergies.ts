import {isEqual} from 'es-toolkit';

import {listDoseWarnings} from '../../../domain/doses/doseGeneration';
import {mayStillBeGiven} from '../../../domain/doses/doseTiming';
import {checkAllergies} from '../../../domain/prescriptions/orderChecks';
import {
  formatMedicineName,
  hasCourseEnded,
  type Prescription,
  PRESCRIPTIONS,
} from '../../../domain/prescriptions/prescription';
import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {raiseAlert} from '../alerts/raiseAlert';
import {type DoseChart, replaceDoses} from '../doses/doseChart';
import {listOrderDoses} from '../doses/regenerateDoses';

const recheckOrder = async (chart: DoseChart, order: Prescription): Promise<void> => {
  const {changes, resident} = chart;
  const allergyWarnings = checkAllergies(order.drug, resident.allergies);
  const warnings = [...allergyWarnings, ...order.warnings.filter(({kind}) => kind !== 'allergy')];
  if (isEqual(warnings, order.warnings)) {
    return;
  }

  const newWarning = allergyWarnings.find(
    warning => !order.warnings.some(known => isEqual(known, warning)),
  );
  // The doctor's reason answered the earlier warnings, so it must not appear beside a new one.
  const updated = {...order, warnings, overrideReason: newWarning ? null : order.overrideReason};
  changes.save(PRESCRIPTIONS, updated);

  const ungivenDoses = (await listOrderDoses(chart, order)).filter(dose =>
    mayStillBeGiven(dose, chart.now),
  );
  await replaceDoses(
    chart,
    ungivenDoses,
    ungivenDoses.map(dose => ({
      ...dose,
      warnings: listDoseWarnings(updated, dose.orderChange),
      overrideReason: updated.overrideReason,
    })),
  );

  if (newWarning?.kind === 'allergy') {
    await raiseAlert(chart, resident, `${order.id}_${resident.revision}`, {
      kind: 'allergyConflict',
      details: {
        prescriptionId: order.id,
        medicineName: formatMedicineName(order),
        allergy: newWarning.allergy,
      },
    });
  }
};

/** Checks the active orders against the allergies of `chart.resident`, after they have changed. */
export const recheckAllergies = async (chart: DoseChart): Promise<void> => {
  for (const order of await chart.changes.list(queryActivePrescriptions(chart.scope))) {
    if (!hasCourseEnded(order, chart.now, chart.facility.timezone)) {
      await recheckOrder(chart, order);
    }
  }
};
