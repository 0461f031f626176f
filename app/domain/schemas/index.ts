// Today's format, and the source of the types. Released ones are frozen in services/formats.
export * from './collections';
export * from './fields';
export * from './report';
export * from './setup';
