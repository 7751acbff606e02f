/** The part of saxen that `parseGpx` uses. The package ships no types. */
declare module 'saxen' {
  export type DecodeEntities = (text: string) => string;
  /** `line` is zero-based, and relative to the start of the buffered input. */
  export type GetContext = () => { line: number };

  interface Listeners {
    openTag(
      name: string,
      getAttributes: () => Record<string, string>,
      decodeEntities: DecodeEntities,
      isSelfClosing: boolean,
      getContext: GetContext,
    ): void;
    closeTag(): void;
    text(text: string, decodeEntities: DecodeEntities): void;
    cdata(text: string): void;
    error(error: Error, getContext: GetContext): void;
  }

  export class Parser {
    on<Event extends keyof Listeners>(event: Event, listener: Listeners[Event]): this;
    write(chunk: string): this;
    end(): Error | null;
  }
}
