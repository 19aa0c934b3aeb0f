// The package has no type declarations. These cover the part in use.
declare module 'saxen' {
  interface Handlers {
    openTag(
      name: string,
      getAttributes: () => Partial<Record<string, string>>,
      decodeEntities: (text: string) => string,
    ): void;
    closeTag(name: string): void;
    text(text: string, decodeEntities: (text: string) => string): void;
    cdata(text: string): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Event extends keyof Handlers>(event: Event, handler: Handlers[Event]): this;
    write(xml: string): this;
    end(): void;
  }
}
