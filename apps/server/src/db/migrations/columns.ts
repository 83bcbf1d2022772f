import type { ColumnDefinitionBuilder, CreateTableBuilder } from 'kysely';

// Released migrations use these helpers, so never change what one does.

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const primaryKey = (column: ColumnDefinitionBuilder) => column.primaryKey();

export const ownedByUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('user.id').onDelete('cascade');

/** A row goes when its account stops saving the swimmer. */
export const attachedToSavedSwimmer =
  (tableName: string) =>
  <Column extends string>(table: CreateTableBuilder<string, Column | 'userId' | 'swimmerId'>) =>
    table.addForeignKeyConstraint(
      `${tableName}Swimmer`,
      ['userId', 'swimmerId'],
      'savedSwimmers',
      ['userId', 'swimmerId'],
      (key) => key.onDelete('cascade'),
    );
