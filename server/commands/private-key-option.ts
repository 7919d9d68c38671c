import {Option} from 'commander';
import {createListParser, parseInputPath} from './option-parsers';

export function createPrivateKeyOption(): Option {
  return new Option(
    '--private-key <path>',
    'PEM private key; repeat for several keys. A passphrase is read from PRIVATE_KEY_PASSPHRASE, or else prompted for',
  ).argParser(createListParser(parseInputPath));
}
