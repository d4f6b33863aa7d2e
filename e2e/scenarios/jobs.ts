import { exportCartons } from '../jobs/cartons';
import { exportFirstLabel } from '../jobs/firstLabel';
import { printJamSeal } from '../jobs/jamSeal';
import { exportShelfLabels } from '../jobs/shelfLabels';
import { exportWineLabel } from '../jobs/wineLabel';
import type { Scenario } from '../support/appDriver';

export const scenarios: Record<string, Scenario> = {
  first: exportFirstLabel,
  jam: printJamSeal,
  shelf: exportShelfLabels,
  cartons: exportCartons,
  wine: exportWineLabel,
};
