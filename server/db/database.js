import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  PostgresDriver,
  PostgresQueryCompiler,
} from 'kysely';
import {withPreparedStatements} from './prepared.js';

// The stock plugin respells a statement by copying its whole tree, once more for each
// level of subquery. Respelling names as the text is written costs next to nothing.
class CamelCaseRows extends CamelCasePlugin {
  transformQuery({node}) {
    return node;
  }
}
const camelCase = new CamelCaseRows({maintainNestedObjectKeys: true});

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(camelCase.snakeCase(name));
  }
}

// A waiter holds a connection, and makes others queue behind it. transactions.js and
// migrate.js try again.
const BEGIN = CompiledQuery.raw("begin; set local lock_timeout = '100ms'");

class ImpatientDriver extends PostgresDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }
}

class Dialect extends PostgresDialect {
  constructor(config) {
    super(config);
    this.createDriver = () => new ImpatientDriver(config);
  }

  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

/** The query builder over a pool. Columns are snake_case in SQL and camelCase here. */
export const queryBuilder = pool =>
  new Kysely({
    dialect: new Dialect({pool: withPreparedStatements(pool)}),
    plugins: [camelCase],
  });
