/** Many clients label every request as JSON, so an empty body is read as none. */
export function acceptEmptyJson(app) {
  // In Node, axios labels it as a form instead.
  app.addHook('onRequest', ({headers}, reply, done) => {
    if (headers['content-length'] === '0') {
      delete headers['content-type'];
    }
    done();
  });
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done() : parse(request, body, done),
  );
}
