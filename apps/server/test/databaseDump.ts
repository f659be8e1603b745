import type { TestServer } from './testServer';

/** Returns every row of every table as JSON text, by table name. */
export async function dumpTables({ runSql }: TestServer) {
  const { rows: tables } = await runSql(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );

  const dump: Record<string, string> = {};
  for (const { tablename } of tables) {
    const { rows } = await runSql(`select * from ${tablename}`);
    dump[tablename] = JSON.stringify(rows);
  }
  return dump;
}

export async function listTablesContaining(server: TestServer, text: string) {
  const dump = await dumpTables(server);
  return Object.keys(dump).filter((tableName) => dump[tableName]?.includes(text));
}
