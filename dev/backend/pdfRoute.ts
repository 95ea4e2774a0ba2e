import { Hono } from 'hono';

export function createPdfRoute(): Hono {
  return new Hono();
}
