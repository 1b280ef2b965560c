import type { Transcript } from '@/data/core/entities';
import { collapseWhitespace } from '@/data/core/names';
import type { ListEntry, ListSection } from './designationList';
import {
  createWitnessIndex,
  findTranscriptsByName,
  matchTranscript,
  parseHeading,
  type Heading,
  type WitnessIndexEntry,
} from './headings';

const MAX_HEADING_LENGTH = 200;

const PERSON_NAME = /^\p{Lu}[\p{L}.'-]{0,30},? \p{Lu}/u;

const EMPTY_HEADING: Heading = {
  nameWords: [],
  volume: null,
  date: null,
  namesWitness: false,
  changesSubject: false,
  hasOtherNumber: false,
};

function getNameWordsKey(heading: Heading): string {
  return [...heading.nameWords].sort().join(' ');
}

function formatTitle(text: string): string {
  return collapseWhitespace(text.replace(/^\[?(?:ID=\S+|Transcript=)|[\]:]$/gi, ''));
}

/** Groups entries under the headings that precede them. A section starts at its first entry. */
export class SectionBuilder {
  private readonly sectionByKey = new Map<string, ListSection>();
  private readonly witnessIndex: WitnessIndexEntry[];
  private heading = EMPTY_HEADING;
  private nameTitle: string | null = null;
  private detailTitles: string[] = [];
  private lastHeadingText: string | null = null;
  /** The section of the last entry; null when a heading has followed it. */
  private section: ListSection | null = null;

  constructor(transcripts: readonly Transcript[]) {
    this.witnessIndex = createWitnessIndex(transcripts);
  }

  getSections(): ListSection[] {
    return [...this.sectionByKey.values()];
  }

  hasOpenSection(): boolean {
    return this.section !== null;
  }

  namesWitness(text: string): boolean {
    const heading = parseHeading(text.slice(0, MAX_HEADING_LENGTH));
    if (!heading) return false;
    return (
      heading.namesWitness || findTranscriptsByName(heading.nameWords, this.witnessIndex).length > 0
    );
  }

  /** True also for what merely looks like a person's name, since the case may lack that witness. */
  mayNameWitness(text: string): boolean {
    return PERSON_NAME.test(text) || this.namesWitness(text);
  }

  addHeading(fullText: string, { isWitnessColumn = false } = {}): void {
    const text = fullText.slice(0, MAX_HEADING_LENGTH);
    if (text === this.lastHeadingText) return;
    const heading = parseHeading(text);
    if (!heading) return;
    this.lastHeadingText = text;
    if (heading.nameWords.length > 0) {
      this.startWitness(
        { ...heading, namesWitness: heading.namesWitness || isWitnessColumn },
        text,
      );
    } else {
      this.addDetail(heading, text);
    }
    this.section = null;
  }

  addEntry(entry: ListEntry): void {
    this.section ??= this.openSection();
    this.section.entries.push(entry);
  }

  private startWitness(heading: Heading, text: string): void {
    // OnCue names the witness in two rows, one with the volume and one with the date.
    const repeatsName = !this.section && getNameWordsKey(heading) === getNameWordsKey(this.heading);
    if (repeatsName) {
      this.heading = {
        ...heading,
        volume: heading.volume ?? this.heading.volume,
        date: heading.date ?? this.heading.date,
        changesSubject: false,
      };
      const title = formatTitle(text);
      if (title.length > (this.nameTitle?.length ?? 0)) this.nameTitle = title;
      return;
    }
    this.heading = { ...heading, changesSubject: false };
    this.nameTitle = formatTitle(text);
    this.detailTitles = [];
  }

  /** A heading without a name, such as `Volume 2`, continues with the same witness. */
  private addDetail(heading: Heading, text: string): void {
    const followsEntries = this.section !== null;
    const startsVolume = followsEntries && (heading.volume !== null || heading.date !== null);
    const inherited = startsVolume ? EMPTY_HEADING : this.heading;
    this.heading = {
      ...this.heading,
      volume: heading.volume ?? inherited.volume,
      date: heading.date ?? inherited.date,
      changesSubject: followsEntries ? heading.changesSubject : this.heading.changesSubject,
    };
    const earlierTitles = followsEntries ? [] : this.detailTitles.slice(-1);
    this.detailTitles = [...earlierTitles, formatTitle(text)];
  }

  private openSection(): ListSection {
    const { heading } = this;
    const title = [this.nameTitle, ...this.detailTitles].filter(Boolean).join(' · ') || null;
    const key = JSON.stringify([title, heading.volume, heading.date]);
    const section = this.sectionByKey.get(key) ?? {
      id: this.sectionByKey.size,
      title,
      matchedTranscriptId: heading.changesSubject
        ? null
        : (matchTranscript(heading, this.witnessIndex)?.id ?? null),
      namesWitness: heading.namesWitness || heading.volume !== null,
      entries: [],
    };
    this.sectionByKey.set(key, section);
    return section;
  }
}
