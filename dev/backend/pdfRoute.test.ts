import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { readPdf } from '../../test/support/readPdf';

import { createPdfRoute } from './pdfRoute';

function postHtml(body, contentType = 'text/html') {
  return createPdfRoute().request('/', {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });
}

test('renders a page without running its scripts', async () => {
  const response = await postHtml('<p>Report</p><script>document.body.append("Script")</script>');
  expect(readPdf(Buffer.from(await response.arrayBuffer())).pages).toEqual(['Report']);
});

test('loads no resource that a page refers to', async () => {
  const handleRequest = vi.fn((_, response) => response.end());
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  const response = await postHtml(
    `<img src="http://127.0.0.1:${server.address().port}/image.png">`,
  );
  expect(response.status).toBe(200);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('rejects a body that is not text/html', async () => {
  expect((await postHtml('Report', 'text/plain')).status).toBe(415);
});
