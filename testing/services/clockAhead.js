// Production has no movable clock, so a test that needs a later time loads this into the process.
const aheadMs = Number(process.env.CLOCK_AHEAD_MS);

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given, made) =>
    Reflect.construct(
      RealDate,
      given.length ? given : [RealDate.now() + aheadMs],
      made,
    ),
  get: (RealDate, name) =>
    name === 'now' ? () => RealDate.now() + aheadMs : RealDate[name],
});
