import type { ColumnDefinitionBuilder, CreateTableBuilder } from 'kysely';

// Released migrations are made of these, so what each one does is fixed.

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
