import { Model } from 'sequelize';
import { sequelize, whenDatabaseOpens } from './connection.js';
import { insertRows, updateRows } from './rowWrites.js';

class BaseModel extends Model {
  /**
   * Saves through a prepared statement; `create` and an instance's `update` call it too. It runs no hooks and no
   * validators: routes validate their input, and the database enforces its constraints.
   */
  async save({ fields } = {}) {
    const model = this.constructor;
    const changedNames = (this.changed() || []).filter((name) => !fields || fields.includes(name));
    if (!this.isNewRecord && changedNames.length === 0) return this;

    const { createdAt, updatedAt } = model.timestampColumns;
    const now = new Date();
    if (createdAt && this.isNewRecord) this.setDataValue(createdAt, this.getDataValue(createdAt) ?? now);
    if (updatedAt) this.setDataValue(updatedAt, now);

    const names = Object.keys(model.getAttributes()).filter(
      (name) => this.isNewRecord || name === updatedAt || changedNames.includes(name),
    );
    const values = Object.fromEntries(names.map((name) => [name, this.getDataValue(name)]));
    await (this.isNewRecord ? insertRows(model, [values]) : updateRows(model, values, this.where()));

    this.isNewRecord = false;
    for (const name of names) this.changed(name, false);
    return this;
  }
}

export function defineModel(tableName, columns, options = {}) {
  const { timestamps = true, createdAt = 'createdAt', updatedAt = 'updatedAt' } = options;
  const model = class extends BaseModel {
    static timestampColumns = timestamps ? { createdAt, updatedAt } : {};
  };
  whenDatabaseOpens(() => model.init(columns, { sequelize, modelName: tableName, ...options }));
  return model;
}
