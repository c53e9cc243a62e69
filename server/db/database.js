import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';

/** The query builder over a pool. Columns are snake_case in SQL and camelCase here. */
export const queryBuilder = pool =>
  new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
