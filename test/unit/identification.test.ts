import {
  findNextQuestion,
  identifyTrack,
  identifyTurtle,
} from '../../models/identification';
import {KNOWN_SPECIES_CODES} from '../../models/species-codes';

function createAnswers(traits) {
  return traits.reduce((answers, trait) => {
    const question = findNextQuestion(answers);
    expect([...question.traits, null]).toContain(trait);
    return [...answers, {questionId: question.id, trait}];
  }, []);
}

function listCompleteAnswerSets(answers = []) {
  const question = findNextQuestion(answers);
  return question
    ? [...question.traits, null].flatMap(trait =>
        listCompleteAnswerSets([...answers, {questionId: question.id, trait}]),
      )
    : [answers];
}

describe('turtle identification', () => {
  test.each([
    [['leatheryShell'], ['Dc'], 'exact'],
    [['hardShell', 'sixOrMoreCostals'], ['Lo'], 'exact'],
    [['hardShell', 'fourCostals', 'twoPrefrontalPairs'], ['Ei'], 'exact'],
    [
      ['hardShell', 'fourCostals', 'onePrefrontalPair', 'smallHead'],
      ['Cm'],
      'exact',
    ],
    [
      ['hardShell', 'fourCostals', 'onePrefrontalPair', 'upturnedRim'],
      ['Nd'],
      'exact',
    ],
    [['hardShell', 'fiveCostals', 'largeHead'], ['Cc'], 'exact'],
    [['hardShell', 'fiveCostals', 'roundShell'], ['Lo', 'Lk'], 'exact'],
    [[null, null, 'onePrefrontalPair', null], ['Cm', 'Nd'], 'exact'],
    [
      ['hardShell', 'fiveCostals', 'narrowBeak'],
      ['Cc', 'Ei', 'Lo', 'Lk'],
      'nearest',
    ],
    [
      ['hardShell', 'fourCostals', 'onePrefrontalPair', 'largeHead'],
      ['Cm', 'Nd'],
      'nearest',
    ],
    [[null, null, null, null], KNOWN_SPECIES_CODES, 'undetermined'],
  ])('%j ends with %j (%s)', (traits, speciesCodes, match) => {
    const answers = createAnswers(traits);
    expect(findNextQuestion(answers)).toBeNull();
    expect(identifyTurtle(answers, KNOWN_SPECIES_CODES)).toEqual({
      speciesCodes,
      match,
    });
  });

  test('every answer sequence ends with a species within four questions', () => {
    const answerSets = listCompleteAnswerSets();
    expect(Math.max(...answerSets.map(answers => answers.length))).toBe(4);
    for (const answers of answerSets) {
      expect(
        identifyTurtle(answers, KNOWN_SPECIES_CODES).speciesCodes,
      ).not.toEqual([]);
    }
  });

  test('keeps the regional order of the candidates', () => {
    const answers = createAnswers(['hardShell', 'fiveCostals', 'roundShell']);
    const candidates = ['Cm', 'Lk', 'Cc', 'Ei', 'Dc', 'Nd', 'Lo'];
    expect(identifyTurtle(answers, candidates).speciesCodes).toEqual([
      'Lk',
      'Lo',
    ]);
  });

  test('lists the traits that agree with earlier answers first', () => {
    expect(
      findNextQuestion(createAnswers(['hardShell', 'fiveCostals'])).traits,
    ).toEqual([
      'largeHead',
      'roundShell',
      'smallHead',
      'narrowBeak',
      'upturnedRim',
    ]);
  });
});

describe('track identification', () => {
  test.each([
    [110, 'symmetric', ['Cm'], 'exact'],
    [180, null, ['Dc'], 'exact'],
    [95, 'asymmetric', ['Cc', 'Nd'], 'exact'],
    [75, 'asymmetric', ['Cc', 'Ei', 'Lo', 'Lk'], 'exact'],
    [null, 'symmetric', ['Cm', 'Dc', 'Nd'], 'exact'],
    [135, 'symmetric', ['Cm'], 'exact'],
    [135.5, 'symmetric', ['Cm'], 'nearest'],
    [140, 'symmetric', ['Cm', 'Dc'], 'nearest'],
    [120, 'asymmetric', ['Cc', 'Nd'], 'nearest'],
    [200, 'asymmetric', ['Dc'], 'nearest'],
    [null, null, KNOWN_SPECIES_CODES, 'undetermined'],
  ])(
    'widthCm %s with pattern %s suggests %j (%s)',
    (widthCm, pattern, speciesCodes, match) => {
      expect(identifyTrack({widthCm, pattern}, KNOWN_SPECIES_CODES)).toEqual({
        speciesCodes,
        match,
      });
    },
  );
});
