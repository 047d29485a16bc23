import fc from 'fast-check';

// A failure must come back when the tests are run again. `SEED` tries other inputs.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });

export { fc };
