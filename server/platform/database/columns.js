// The kinds of column, for models and migrations. Released migrations use them, so add kinds but never change one.
import { DataTypes } from 'sequelize';

const required = (type, defaultValue) => ({
  type,
  allowNull: false,
  ...(defaultValue !== undefined && { defaultValue }),
});

export const id = () => ({ ...required(DataTypes.UUID, DataTypes.UUIDV4), primaryKey: true });
export const key = () => ({ ...required(DataTypes.TEXT), primaryKey: true });
export const uuid = () => required(DataTypes.UUID);
export const text = (defaultValue) => required(DataTypes.TEXT, defaultValue);
export const integer = (defaultValue) => required(DataTypes.INTEGER, defaultValue);
export const boolean = (defaultValue = false) => required(DataTypes.BOOLEAN, defaultValue);
export const json = (defaultValue) => required(DataTypes.JSON, defaultValue);
export const instant = () => required(DataTypes.DATE);

/** A calendar day or a port's local time. Text, because no time zone may touch it. */
export const day = () => required(DataTypes.TEXT);

export const reference = (table, onDelete = 'NO ACTION') => ({
  ...uuid(),
  references: { model: table, key: 'id' },
  onDelete,
});

/** Money, a price or a quantity as a scaled integer. Reads as a BigInt, but as a number in a raw row. */
export const scaled = (defaultValue) => ({
  ...required(DataTypes.BIGINT, defaultValue),
  get(name) {
    const value = this.getDataValue(name);
    return value == null ? value : BigInt(value);
  },
});

export const nullable = (column) => ({ defaultValue: null, ...column, allowNull: true });

/** Models add these by themselves; migrations name them. */
export const timestamps = () => ({ createdAt: instant(), updatedAt: instant() });
