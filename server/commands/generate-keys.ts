import {Command} from 'commander';
import {parsePath} from './option-parsers';

export const generateKeysCommand = new Command('generate-keys')
  .description(
    "Create the RSA key pair that encrypts locations. Run it on the key holder's computer, never on the server.",
  )
  .requiredOption(
    '--output-directory <path>',
    'directory for public.pem and private.pem; existing keys are never overwritten',
    parsePath,
  )
  .action(async ({outputDirectory}: {outputDirectory: string}) => {
    const {writeKeyPair} = await import('../operations/write-key-pair');
    const {publicKeyPath, privateKeyPath, fingerprint} =
      writeKeyPair(outputDirectory);
    console.log(`Public key:  ${publicKeyPath}`);
    console.log(`Private key: ${privateKeyPath}`);
    console.log(`Fingerprint: ${fingerprint}`);
    console.log(
      'Keep two offline copies of the private key: no location can be recovered without it.',
    );
  });
