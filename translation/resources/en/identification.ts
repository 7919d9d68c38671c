export const identification = {
  title: 'Help me identify',
  subjects: {
    turtle: 'A turtle',
    track: 'A track',
  },
  progress: 'Question {{number}} of {{total}} at most',
  showSpecies: 'Show likely species',
  notSure: 'Not sure',
  restart: 'Start again',
  questions: {
    shell: {
      title: 'What covers its back?',
      description:
        'Keep your distance and do not touch the turtle. Zooming in on a photo works well.',
    },
    costals: {
      title: 'How many large plates are on one side?',
      description:
        'Leave out the middle row and the small plates around the rim.',
    },
    prefrontals: {
      title: 'How many scales are between the eyes?',
      description: 'Look at the top of the head, just behind the nostrils.',
    },
    shape: {
      title: 'Which shape is closest?',
      description:
        'Trust shape more than colour, which changes with age, algae and light.',
    },
  },
  traits: {
    hardShell: {
      title: 'Hard plates',
      description: 'A shell divided like a mosaic',
    },
    leatheryShell: {
      title: 'Leathery skin',
      description: 'Long ridges and no plates',
    },
    fourCostals: {
      title: 'Four',
      description: 'All of them large',
    },
    fiveCostals: {
      title: 'Five',
      description: 'The first, by the neck, is small',
    },
    sixOrMoreCostals: {
      title: 'Six or more',
      description: 'Narrow, and the two sides may differ',
    },
    onePrefrontalPair: {
      title: 'One pair',
      description: 'Two long scales',
    },
    twoPrefrontalPairs: {
      title: 'Two pairs',
      description: 'Four short scales, sometimes five',
    },
    smallHead: {
      title: 'Small, blunt head',
      description: 'Smooth, domed, oval shell',
    },
    largeHead: {
      title: 'Very large head',
      description: 'Shell narrows to the rear',
    },
    narrowBeak: {
      title: 'Narrow, pointed beak',
      description: 'Saw-toothed rear edge',
    },
    roundShell: {
      title: 'Round shell',
      description: 'About as wide as it is long',
    },
    upturnedRim: {
      title: 'Flat shell',
      description: 'The rim turns up at the sides',
    },
  },
  results: {
    exact: {
      title: 'Likely species',
      description: 'Compare with what you saw, then tap a species.',
    },
    nearest: {
      title: 'Closest matches',
      description:
        'No species fits every answer. Check your answers, or tap the closest.',
    },
    undetermined: {
      title: 'It could be any of these',
      description:
        'If you cannot tell, log the species as unknown and add a photo.',
    },
  },
};
