import { damaged } from '../DatasetError';
import { LINE_END } from './text';

/** The lines of a column. It stays one string, which is far smaller and can be searched at once. */
export class Lines {
  private knownEnds: Int32Array | undefined;

  constructor(
    readonly text: string,
    private readonly count: number,
  ) {}

  at(index: number): string {
    const ends = this.ends();
    return this.text.slice(index === 0 ? 0 : ends[index - 1]! + 1, ends[index]);
  }

  /** The lines that hold `needle`, looked for in the text or in a copy of it in another case. */
  indexesWith(needle: string, text = this.text): number[] {
    const indexes: number[] = [];
    let at = text.indexOf(needle);
    let index = 0;
    while (at >= 0) {
      const ends = this.ends();
      while (ends[index]! < at) index++;
      indexes.push(index);
      at = text.indexOf(needle, ends[index]! + 1);
    }
    return indexes;
  }

  private ends(): Int32Array {
    if (this.knownEnds) return this.knownEnds;
    const { text, count } = this;
    const ends = new Int32Array(count);
    let end = -1;
    for (let index = 0; index < count; index++) {
      end = ends[index] = text.indexOf(LINE_END, end + 1);
      if (end < 0) throw damaged('a column of texts is too short');
    }
    if (end !== text.length - 1) throw damaged('a column of texts is too long');
    return (this.knownEnds = ends);
  }
}
