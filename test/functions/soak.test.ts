import {runSoak} from '../../bench/soak/soakRun';

const TIMEOUT_MS = 240_000;

test(
  'a short soak loses, duplicates and misattributes nothing',
  async () => {
    const result = await runSoak({
      seed: 'test',
      entryCount: 300,
      residentCount: 6,
      timeoutMs: TIMEOUT_MS,
    });

    expect(result).toMatchObject({lost: 0, duplicated: 0, misattributed: 0, summaryMismatches: 0});
    expect(result.faults).toBeGreaterThan(20);
  },
  TIMEOUT_MS,
);
