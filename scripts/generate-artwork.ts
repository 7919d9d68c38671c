/** Regenerates assets/species and assets/identification: `npx tsx scripts/generate-artwork.ts`. */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {KNOWN_SPECIES_CODES} from '../models/species-codes';
import {
  drawCostalDiagram,
  drawHardShellDiagram,
  drawLeatheryShellDiagram,
  drawPrefrontalDiagram,
  drawUnknownSpecies,
} from './artwork/diagrams';
import {BODY_BY_SPECIES} from './artwork/species-bodies';
import {convertToNightColors, serializeSvg} from './artwork/svg';
import {drawTrackDiagram} from './artwork/track-diagram';
import {drawTurtle} from './artwork/turtle';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

function writeAsset(relativePath: string, svg: string): void {
  const filePath = path.join(ASSETS_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, svg);
}

for (const speciesCode of KNOWN_SPECIES_CODES) {
  const {layers} = drawTurtle(speciesCode);
  for (const detailLevel of ['full', 'thumbnail'] as const) {
    const basePath = `species/${speciesCode}/${detailLevel}`;
    writeAsset(`${basePath}.svg`, serializeSvg(layers, detailLevel));
    writeAsset(
      `${basePath}-night.svg`,
      serializeSvg(
        convertToNightColors(layers, BODY_BY_SPECIES[speciesCode].nightGain),
        detailLevel,
      ),
    );
  }
}

const diagramsByPath = {
  'species/unknown': drawUnknownSpecies(),
  'identification/shell-hard': drawHardShellDiagram(),
  'identification/shell-leathery': drawLeatheryShellDiagram(),
  'identification/costals-four': drawCostalDiagram('Cm'),
  'identification/costals-five': drawCostalDiagram('Cc'),
  'identification/costals-six-or-more': drawCostalDiagram('Lo'),
  'identification/prefrontals-one-pair': drawPrefrontalDiagram(1),
  'identification/prefrontals-two-pairs': drawPrefrontalDiagram(2),
  'identification/track-symmetric': drawTrackDiagram('symmetric'),
  'identification/track-asymmetric': drawTrackDiagram('asymmetric'),
};

for (const [basePath, layers] of Object.entries(diagramsByPath)) {
  writeAsset(`${basePath}.svg`, serializeSvg(layers, 'thumbnail'));
}
