/** Many clients label every request as JSON, so an empty body is read as none. */
export function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done() : parse(request, body, done),
  );
}
