export * from './activity';
export * from './track/fix';
