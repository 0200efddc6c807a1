/** Jest gives each test file a copy of `process.env`, which does not affect dates. */
const { env } = process.getBuiltinModule('process');
const defaultTimeZone = env.TZ;

afterEach(() => {
  env.TZ = defaultTimeZone;
});

/** Changes the local time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}
