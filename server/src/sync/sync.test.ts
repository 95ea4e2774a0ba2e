import { describe, expect, it } from 'vitest';

import { buildCalculation, buildStructure } from '../../../test/support/records';
import {
  buildChange,
  createTestServer,
  OTHER_EMAIL,
  toChange,
} from '../../../test/support/server/testServer';

describe('push and pull', () => {
  it('returns each kind of record exactly as it was pushed', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const changes = [
      buildChange(),
      toChange('structure', buildStructure()),
      toChange('calculation', buildCalculation({ productName: `Xícara "1/2" d'água ☕ \u0000` })),
    ];
    await server.sendSync(token, changes);
    expect(await server.pullRecords(token)).toEqual(changes);
  });

  it('does not echo a winning change', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const { body } = await server.sendSync(token, [buildChange()]);
    expect(body).toEqual({ changes: [], rejected: [], cursor: expect.any(String), more: false });
  });

  it('returns what was written after the cursor, even with an older updatedAt', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const { cursor } = (await server.sendSync(token, [buildChange({ updatedAt: 500 })])).body;
    const offlineChange = buildChange({ updatedAt: 1 });
    await server.sendSync(token, [offlineChange]);
    expect((await server.sendSync(token, [], cursor)).body.changes).toEqual([offlineChange]);
  });

  it('never reuses the sequence numbers of a deleted account', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const otherSession = await server.signIn(OTHER_EMAIL);
    await server.sendSync(otherSession.token, [buildChange(), buildChange()]);
    const { cursor } = (await server.sendSync(token)).body;
    await server.deleteAccount(otherSession.token);

    const change = buildChange();
    await server.sendSync(token, [change]);
    expect((await server.sendSync(token, [], cursor)).body.changes).toEqual([change]);
  });
});

describe('conflicts', () => {
  it('stores a strictly newer change', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const stored = buildChange({ updatedAt: 100 });
    const edit = buildChange({ id: stored.id, updatedAt: 101, name: 'Edited' });
    await server.sendSync(token, [stored]);
    await server.sendSync(token, [edit]);
    expect(await server.pullRecords(token)).toEqual([edit]);
  });

  it.each([
    ['an equal', 100],
    ['an older', 99],
  ])('answers %s updatedAt with the stored copy', async (_, updatedAt) => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const stored = buildChange({ updatedAt: 100 });
    const { cursor } = (await server.sendSync(token, [stored])).body;
    const edit = buildChange({ id: stored.id, updatedAt, name: 'Edited' });
    expect((await server.sendSync(token, [edit], cursor)).body.changes).toEqual([stored]);
  });

  it('lists the stored copy once when it is also after the cursor', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const change = buildChange();
    await server.sendSync(token, [change]);
    expect((await server.sendSync(token, [change])).body.changes).toEqual([change]);
  });

  it('keeps records of different kinds with the same id apart', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const profile = buildChange();
    const changes = [profile, toChange('structure', buildStructure({ id: profile.id }))];
    await server.sendSync(token, changes);
    expect(await server.pullRecords(token)).toEqual(changes);
  });
});

describe('invalid records', () => {
  it.each([
    ['an unknown kind', { ...buildChange(), kind: 'invoice' }, 'invalid_envelope'],
    ['an id that is not a UUID', buildChange({ id: '1' }), 'invalid_envelope'],
    ['a fractional updatedAt', buildChange({ updatedAt: 1.5 }), 'invalid_envelope'],
    ['a name that is too long', buildChange({ name: 'x'.repeat(41) }), 'invalid_data'],
    ['an unknown field', buildChange({ accountId: 'other' }), 'invalid_data'],
    ['a live record without data', { ...buildChange(), data: null }, 'invalid_data'],
  ])('rejects %s and stores the other changes', async (_, invalidChange, reason) => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const validChange = buildChange();
    const { body } = await server.sendSync(token, [invalidChange, validChange]);
    expect(body.rejected).toEqual([{ kind: invalidChange.kind, id: invalidChange.id, reason }]);
    expect(await server.pullRecords(token)).toEqual([validChange]);
  });

  it('stores the delete of an invalid record without its data', async () => {
    const server = createTestServer();
    const { token } = await server.signIn();
    const change = buildChange({ name: '', deleted: true });
    await server.sendSync(token, [change]);
    expect(await server.pullRecords(token)).toEqual([{ ...change, data: null }]);
  });
});

describe('account isolation', () => {
  async function createTwoAccounts() {
    const server = createTestServer();
    const ownerToken = (await server.signIn()).token;
    const otherToken = (await server.signIn(OTHER_EMAIL)).token;
    const ownerCursor = (await server.sendSync(ownerToken)).body.cursor;
    const record = buildChange({ name: 'Private', updatedAt: 100 });
    await server.sendSync(ownerToken, [record]);
    return { server, ownerToken, otherToken, ownerCursor, record };
  }

  it("returns no other account's record, even for that account's cursor", async () => {
    const { server, otherToken, ownerCursor } = await createTwoAccounts();
    expect((await server.sendSync(otherToken, [], ownerCursor)).body.changes).toEqual([]);
  });

  it("does not answer an older change with another account's copy", async () => {
    const { server, otherToken, record } = await createTwoAccounts();
    const change = buildChange({ id: record.id, updatedAt: 1 });
    expect((await server.sendSync(otherToken, [change])).body.changes).toEqual([]);
  });

  it.each([false, true])(
    "keeps another account's record on a push with deleted: %s",
    async (deleted) => {
      const { server, ownerToken, otherToken, record } = await createTwoAccounts();
      await server.sendSync(otherToken, [buildChange({ id: record.id, updatedAt: 200, deleted })]);
      expect(await server.pullRecords(ownerToken)).toEqual([record]);
    },
  );

  it("keeps another account's record when an account is deleted", async () => {
    const { server, ownerToken, otherToken, record } = await createTwoAccounts();
    await server.sendSync(otherToken, [record]);
    await server.deleteAccount(otherToken);
    expect(await server.pullRecords(ownerToken)).toEqual([record]);
  });
});
