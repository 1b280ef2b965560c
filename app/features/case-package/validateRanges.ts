import { groupBy } from 'es-toolkit';
import { formatCitation } from '@/data/ranges/lineRange';
import { hasRange, type PageNumbering } from '@/data/ranges/pageNumbering';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import type { Manifest, ManifestTranscript } from './manifestSchema';
import { PackageError } from './PackageError';

type RangeValidator = (transcript: ManifestTranscript, numbering: readonly PageNumbering[]) => void;

/** Returns a function that throws unless a transcript's ranges start and end on its lines. */
export function createRangeValidator({
  designations,
  markups,
  restrictions,
  errata,
  outlineCitations,
  examinations,
  transcripts,
}: Manifest): RangeValidator {
  // Keyed by index, because an id from a package can be any string, `__proto__` included.
  const indexById = new Map(transcripts.map(({ id }, index) => [id, index]));
  const getIndex = (id: string | null): number => indexById.get(id ?? '') ?? -1;
  const recordsByIndex = groupBy(
    [...designations, ...markups, ...restrictions, ...errata, ...outlineCitations, ...examinations],
    (record) => getIndex(record.transcriptId),
  );
  return (transcript, numbering) => {
    for (const { range } of recordsByIndex[getIndex(transcript.id)] ?? []) {
      if (range === null || hasRange(numbering, range)) continue;
      const citation = formatCitation(range);
      const message = `Range ${citation} is not in transcript ${transcript.id}`;
      throw new PackageError('rangeOutside', message, {
        citation,
        transcript: formatTranscriptLabel(transcript),
      });
    }
  };
}
