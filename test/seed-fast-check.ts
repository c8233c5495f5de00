// A mock factory runs on first import, so test files without properties do not load fast-check.
jest.mock("fast-check", () => {
  const fastCheck = jest.requireActual("fast-check");
  fastCheck.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 20260909) });
  return fastCheck;
});
