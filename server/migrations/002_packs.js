export async function up(db) {
  await db.schema.createTable('manifests', (table) => {
    table.integer('revision').primary();
    table.text('checksum').notNullable();
    table.timestamp('published_at').notNullable().defaultTo(db.fn.now());
    table.jsonb('packs').notNullable();
    table.jsonb('content_ids').notNullable();
  });
  await db.schema.createTable('pack_files', (table) => {
    table.text('checksum').primary();
    table.boolean('free').notNullable();
    table.text('content_type').notNullable();
    table.integer('last_revision').notNullable();
    table.binary('bytes').notNullable();
  });
}

export async function down(db) {
  await db.schema.dropTable('pack_files').dropTable('manifests');
}
