import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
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

class SnakeCaseDialect extends PostgresDialect {
  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

/** The query builder over a pool. Columns are snake_case in SQL and camelCase here. */
export const queryBuilder = pool =>
  new Kysely({
    dialect: new SnakeCaseDialect({pool: withPreparedStatements(pool)}),
    plugins: [camelCase],
  });
