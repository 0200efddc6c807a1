import type initializeSqlite from '@sqlite.org/sqlite-wasm';

import { createWasmStorage, type WasmStorage } from 'dev/fakes/wasmStorage';

// Node's own loader is used because Jest's cannot load the package's ES module.
const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
const sqliteModule: ReturnType<typeof initializeSqlite> =
  requireWithNode('@sqlite.org/sqlite-wasm').default();

export type MemoryStorage = WasmStorage & { readFileBytes: () => Uint8Array };

/** Creates an in-memory database, optionally from `fileBytes`. */
export async function createMemoryStorage(fileBytes?: Uint8Array): Promise<MemoryStorage> {
  const { capi, oo1, wasm } = await sqliteModule;
  const file = new oo1.DB();
  if (fileBytes?.length) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const { length } = fileBytes;
    file.checkRc(
      capi.sqlite3_deserialize(
        file,
        'main',
        wasm.allocFromTypedArray(fileBytes),
        length,
        length,
        flags,
      ),
    );
  }
  return Object.assign(createWasmStorage(file), {
    readFileBytes: () => capi.sqlite3_js_db_export(file),
  });
}
