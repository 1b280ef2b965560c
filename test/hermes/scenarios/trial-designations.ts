import { listDesignations } from '@/data/repositories/designationRepository';
import { checkCompleteness } from '@/features/trial-designations/checkCompleteness';
import { buildImportPreview } from '@/features/trial-designations/list-import/buildImportPreview';
import { createDefaultChoices } from '@/features/trial-designations/list-import/importChoices';
import { importDesignationList } from '@/features/trial-designations/list-import/importDesignationList';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { loadTrialSet } from '@/features/trial-designations/loadTrialSet';
import { listTrialSets } from '@/features/trial-designations/trialSets';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const LISTS = [
  'Deposition of Jordan Doe, March 3, 2026, Vol. I\n5:1–6:2; 7:3-9, 12-14',
  'Witness,From,To,Objection\n"Doe, Jordan",8:1,8:12,"402, 403"\n"Raman, Priya",5:2,5:9,',
  'Doe\nStart Page\tStart Line\tEnd Page\tEnd Line\n9\t2\t9\t20',
  'Raman (by video) 8/27/98\n5:1-\n5:9\nLindqvist Designations\n6:2\n6:9; Dr. Doe 7:1-2 (Vol. II)',
  "Party,Who,Acme's Designations,Status\nAcme,Raman,5:1-4,WITHDRAWN\nBeta,Ødegård,6:1-4,",
  'Raman\n5:1-2 LF\n5:3-4 (lindqvist)\nRaman\n5:5-6 (N.L.)\nRaman\n5:7-8 (王)\nTotal Logistics\n6:1-2',
  'Raman\nNo.,Start,End,Party,Objection\n1,5:2,5:4,Acme,See Doe\n2,5:2,5:9,Jordan Doe,Hearsay',
  'Raman\n5:1-2 (here Dr. Ødegård covers how the night foreman kept the gate log)',
  '5:01 - 5:02  Raman, Priya  00:00:09\n5:01  Q. Who signed?\n5:02  A. Jordan Doe.',
  'Raman\n5:2-9\n5:2 hearsay\n6:1-4 Cumulative of\n5:3-5\n6:5-6\n6:5 and then\n6:6 we left.',
  '[ID=V1 Clips]\n[Transcript=Raman, Priya]\n[hl=2]\n5:1 - 5:9\n!(Doe (Vol. 01))\nC()\n00006:01 - 00006:04',
];

export async function runScenario({ data, compare }: ScenarioContext) {
  const { caseId, transcripts, transcript } = await addSampleCase(data);
  const trialSet = (await listTrialSets(data.database, caseId))[0]!;
  for (const text of LISTS) {
    const list = await parseDesignationList(text, transcripts);
    const choices = createDefaultChoices(list, trialSet, transcripts);
    const preview = await buildImportPreview(data.database, trialSet.id, list, choices);
    compare('preview', preview);
    await importDesignationList(data, trialSet, preview);
  }
  compare('set', await loadTrialSet(data.database, trialSet.id));
  const designations = await listDesignations(data.database, transcript.id);
  compare('findings', await checkCompleteness(data.database, transcript.id, designations));
}
