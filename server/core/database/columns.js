import { DataTypes } from 'sequelize';

export const {
  ARRAY,
  BIGINT,
  BOOLEAN,
  DATE,
  DATEONLY,
  DECIMAL,
  DOUBLE,
  INTEGER,
  JSONB,
  TEXT,
  TSVECTOR,
  UUID,
} = DataTypes;

export const key = (type) => ({ type, primaryKey: true, allowNull: false });
export const required = (type) => ({ type, allowNull: false });
export const optional = (type) => ({ type, allowNull: true });

/** What every record of a workspace has. `newRecord` fills them. */
export const recordColumns = () => ({
  id: key(UUID),
  workspaceId: required(UUID),
  createdById: required(UUID),
  createdAt: required(DATE),
});
