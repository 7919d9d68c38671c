declare module 'exifr/src/core.mjs' {
  export {parse} from 'exifr';
}
