import fc from 'fast-check';

fc.configureGlobal({ seed: 5930, numRuns: 200 });
