import { tapControl } from './previewActions';

/** A chart for the sample case, as pasted from a spreadsheet. */
export const SERVED_LIST = [
  'Smith v. Acme, No. 2:26-cv-01187',
  'Deposition of Jordan Doe, March 3, 2026',
  'Designation\tObjection\tCounter-designation',
  '7:2-7:13\t402\t7:14-19',
  '7:20-8:1\t\t',
  '14:6-13:20\t802\t',
  '22:3-4 (video)\t\t',
  '22:10-11\t\t',
  '28:15-29:26\t\t',
  '35:04:00\t\t',
  '35:4-17 except the objection\t\t',
  'Deposition of Maria Alvarez-Whitlock, corporate designee of Northgate Marine Surveyors',
  '4:1-9\t\t',
].join('\n');

/** Goes from the sample case's Case Home to the plaintiff's set. */
export async function openTrialSet(page) {
  await tapControl(page, /^Issue Codes/i);
  await tapControl(page, 'Actions for Plaintiff’s designations');
  await tapControl(page, 'Review and Export This Set');
}
