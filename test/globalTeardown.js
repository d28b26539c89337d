export default async function tearDownTestRun() {
  await globalThis.apiServer.dispose();
}
