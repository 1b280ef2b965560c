import { difference, intersection, memoize } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { collapseWhitespace } from '@/data/core/names';
import type { ListEntry, ListSection } from './designationList';
import {
  getWords,
  hasName,
  hasOnlyName,
  isNeutralText,
  listProperNouns,
  MAX_HEADING_LENGTH,
  parseHeading,
  resemblesName,
  WitnessIndex,
  type Heading,
} from './headings';

/** The combined headings that apply to an entry, and their texts. */
interface SectionHeading extends Heading {
  nameTitle: string | null;
  detailTitles: string[];
  isPossibleWitness?: boolean;
}

const QUOTED_TESTIMONY = /^\W*(?:Q[.:]?|A[.:]) \S+ \S|^\W*Q[.:]? \S+\?|^"/;
/** A question of three or more words. A shorter one can be a name: `Lindqvist?` */
const UNMARKED_QUESTION = /\S \S+ \S+\?/;
/** Fits `Deposition of Dr. Jordan A. Doe, Vol. 2, March 3, 2026`. Longer cells are not parsed. */
const MAX_NAME_CELL_LENGTH = 60;

function formatTitle(text: string): string {
  return collapseWhitespace(text.slice(0, MAX_HEADING_LENGTH).replace(/:$/, ''));
}

/**
 * Groups entries under their headings. Text that could name another witness ends a section, and a
 * section has a transcript only if its headings match exactly one.
 */
export class SectionBuilder {
  private readonly sections: ListSection[] = [];
  private readonly sectionByKey = new Map<string, ListSection>();
  /** The sections that `addPossibleWitness` has created under the current heading. */
  private readonly possibleSectionByKey = new Map<string, ListSection>();
  private readonly witnesses: WitnessIndex;
  /** Cached, since a list can repeat its witness in each of thousands of rows. */
  private readonly parseHeading = memoize(parseHeading);
  private heading: SectionHeading = { ...parseHeading(''), nameTitle: null, detailTitles: [] };
  /** Replaces `heading` until `endRow`. */
  private rowHeading: SectionHeading | null = null;
  /** The previous heading, if no entry has followed it. */
  private adjacentHeading: Heading | null = null;
  /** True once a row label has named a witness, so that later labels are read as names too. */
  private hasRowWitnesses = false;
  /** The section of the last entry; null when a heading has followed it. */
  private section: ListSection | null = null;
  /** The section that was opened last, which an identical heading continues. */
  private lastOpened: { key: string; section: ListSection } | null = null;

  constructor(transcripts: readonly Transcript[]) {
    this.witnesses = new WitnessIndex(transcripts);
  }

  getSections(): ListSection[] {
    return this.sections;
  }

  hasOpenSection(): boolean {
    return this.section !== null;
  }

  hasName(text: string): boolean {
    return hasName(this.parseHeading(text));
  }

  /** True if `text` names a witness of the case, or introduces any witness: `Deposition of Roe`. */
  namesWitness(text: string): boolean {
    const heading = this.parseHeading(text);
    return heading.introducesWitness || this.witnesses.findByName(heading).length > 0;
  }

  /** True if `text` is a witness's name and nothing else, unlike `Cumulative of Doe`. */
  isWitnessName(text: string): boolean {
    if (text.length > MAX_NAME_CELL_LENGTH) return false;
    const heading = this.parseHeading(text);
    const isWitness = this.witnesses.hasSurname(heading.nameWords)
      ? this.witnesses.findByName(heading).length > 0
      : heading.introducesWitness;
    return isWitness && hasOnlyName(text, heading);
  }

  /** As `namesWitness`, and true for an unknown name or a sentence that names another person. */
  mayNameWitness(text: string): boolean {
    if (QUOTED_TESTIMONY.test(text)) return false;
    const { witnesses } = this;
    const heading = this.parseHeading(text);
    const { nameWords } = heading;
    const ownWords = this.heading.nameWords;
    const allWords = text.length > MAX_HEADING_LENGTH ? getWords(text) : nameWords;
    if (witnesses.hasSurname(difference(allWords, ownWords))) return true;
    if (UNMARKED_QUESTION.test(text)) return false;
    if (nameWords.length === 1 && witnesses.hasInitials(nameWords)) return true;
    if (resemblesName(text, heading) || this.namesWitness(text)) return true;
    return hasName(heading) && difference(listProperNouns(text), ownWords).length > 0;
  }

  /** As `mayNameWitness`, and true for a volume or a date without other words. */
  mayNameTranscript(text: string): boolean {
    const { nameWords, volume, date } = this.parseHeading(text);
    return nameWords.length === 0 ? volume !== null || date !== null : this.mayNameWitness(text);
  }

  /** Applies `text` to all following entries. `isWitness` says that it is a witness's name. */
  addHeading(text: string, { isWitness = false, isUncertain = false } = {}): void {
    const parsedHeading = this.parseHeading(text);
    const { words } = parsedHeading;
    // `Page` names a column, unless the case has a witness of that name.
    const isGenericSurname = words.length === 1 && this.witnesses.hasSurname(words);
    if (!isWitness && !isUncertain && !isGenericSurname && isNeutralText(text, parsedHeading)) {
      return;
    }
    const heading = {
      ...parsedHeading,
      introducesWitness: parsedHeading.introducesWitness || isWitness,
      isUncertain: parsedHeading.isUncertain || isUncertain,
    };
    const previousTitle = this.heading.nameTitle;
    this.heading =
      isWitness || isGenericSurname || heading.nameWords.length > 0
        ? this.startWitness(heading, text)
        : this.addDetail(heading, text);
    if (this.heading.nameTitle !== previousTitle) this.lastOpened = null;
    this.possibleSectionByKey.clear();
    this.adjacentHeading = heading;
    this.section = null;
  }

  /** Applies a name, volume or date beside the ranges of one row to that row. */
  addRowLabel(text: string): void {
    const { heading, witnesses } = this;
    const label = this.parseHeading(text);
    const isDetail = label.nameWords.length === 0;
    const rowHeading: SectionHeading = isDetail
      ? { ...heading, volume: label.volume, date: label.date, detailTitles: [formatTitle(text)] }
      : { ...label, introducesWitness: true, nameTitle: formatTitle(text), detailTitles: [] };
    const transcript = witnesses.findCertain(heading);
    if (
      transcript &&
      !label.isUncertain &&
      witnesses.findAgreeing(rowHeading).includes(transcript)
    ) {
      return;
    }

    const isExplicit = label.introducesWitness || label.volume !== null || label.date !== null;
    const namedTranscripts = witnesses.findByName(label);
    if (!isExplicit && namedTranscripts.length === 0 && !this.hasRowWitnesses) {
      // `text` may be a topic. With one section for each topic, the user would assign them all.
      this.endSection();
      return;
    }
    // Under another witness's heading, a bare name may be a cross-reference.
    const isInConflict =
      !isExplicit &&
      hasName(heading) &&
      intersection(namedTranscripts, witnesses.findByName(heading)).length === 0;
    const isUncertain = rowHeading.isUncertain || label.isUncertain || isInConflict;
    this.rowHeading = { ...rowHeading, isUncertain };
    this.hasRowWitnesses ||= !isDetail && !isInConflict;
    this.section = null;
  }

  /**
   * Applies `name`, which may or may not be the row's witness. Unless it agrees with the heading, the
   * rows with that name form one section without a transcript.
   */
  addPossibleWitness(name: string): void {
    const { heading, witnesses } = this;
    const transcript = witnesses.findCertain(heading);
    if (transcript && witnesses.findAgreeing(this.parseHeading(name)).includes(transcript)) return;
    const detailTitles = [...heading.detailTitles, formatTitle(name)];
    this.rowHeading = { ...heading, detailTitles, isUncertain: true, isPossibleWitness: true };
    this.section = null;
  }

  /** Ends the section after a row label, since the next rows can belong to it or to the heading. */
  endRow(): void {
    if (!this.rowHeading) return;
    this.rowHeading = null;
    this.section = null;
    this.endSection();
  }

  /** Assigns no transcript to the following entries, until a heading names one. */
  endSection(): void {
    if (this.heading.isUncertain) return;
    this.heading = { ...this.heading, isUncertain: true };
    this.section = null;
  }

  addEntry(entry: ListEntry): void {
    this.section ??= this.openSection(this.rowHeading ?? this.heading);
    this.section.entries.push(entry);
    this.adjacentHeading = null;
  }

  private startWitness(heading: Heading, text: string): SectionHeading {
    const { adjacentHeading: previous, witnesses } = this;
    const newHeading = { ...heading, nameTitle: formatTitle(text), detailTitles: [] };
    if (!previous) return newHeading;

    const transcripts = witnesses.findByName(heading);
    const previousTranscripts = witnesses.findByName(previous);
    if (intersection(transcripts, previousTranscripts).length > 0) {
      // Two rows can name one witness, one with the volume and one with the date.
      const volume = heading.volume ?? previous.volume;
      return { ...newHeading, volume, date: heading.date ?? previous.date };
    }
    // Two witnesses in succession may head two columns, and a volume may precede its witness.
    const followsWitness = previousTranscripts.length > 0 && !heading.introducesWitness;
    const followsOtherVolume =
      previous.nameWords.length === 0 &&
      previous.volume !== null &&
      heading.volume === null &&
      transcripts.some(({ volume }) => (volume ?? 1) !== previous.volume);
    return {
      ...newHeading,
      isUncertain: heading.isUncertain || followsWitness || followsOtherVolume,
    };
  }

  /** A heading without a name continues with the same witness only if it gives a volume or date. */
  private addDetail(detail: Heading, text: string): SectionHeading {
    const { heading } = this;
    if (this.adjacentHeading) {
      return {
        ...heading,
        volume: detail.volume ?? heading.volume,
        date: detail.date ?? heading.date,
        isUncertain: heading.isUncertain || detail.isUncertain,
        detailTitles: [...heading.detailTitles.slice(-1), formatTitle(text)],
      };
    }
    const startsVolume = detail.volume !== null || detail.date !== null;
    const endsWitness = this.sections.length > 0 && (detail.changesSubject || !startsVolume);
    return {
      ...heading,
      volume: detail.volume,
      date: detail.date,
      isUncertain: heading.isUncertain || detail.isUncertain || endsWitness,
      detailTitles: [formatTitle(text)],
    };
  }

  private openSection(heading: SectionHeading): ListSection {
    const { nameTitle, detailTitles, volume, date, isUncertain } = heading;
    const title = [nameTitle, ...detailTitles].filter(Boolean).join(' · ') || null;
    const key = JSON.stringify([title, volume, date, isUncertain]);
    const { lastOpened } = this;
    const sectionByKey = heading.isPossibleWitness ? this.possibleSectionByKey : this.sectionByKey;
    const section = (key === lastOpened?.key ? lastOpened.section : sectionByKey.get(key)) ?? {
      id: this.sections.length,
      title,
      matchedTranscriptId: this.witnesses.findCertain(heading)?.id ?? null,
      mayNameTranscript: nameTitle !== null || volume !== null || date !== null || isUncertain,
      entries: [],
    };
    if (section.entries.length === 0) this.sections.push(section);
    if (heading.isPossibleWitness) {
      sectionByKey.set(key, section);
      return section;
    }
    // A title such as `Direct examination` recurs under different witnesses, so it is not reused.
    if (section.matchedTranscriptId !== null || (heading.introducesWitness && !isUncertain)) {
      sectionByKey.set(key, section);
    }
    this.lastOpened = { key, section };
    return section;
  }
}
