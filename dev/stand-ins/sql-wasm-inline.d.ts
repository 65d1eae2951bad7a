// The build of sql.js that carries its WebAssembly inside, so that no bundler has to find the file.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
