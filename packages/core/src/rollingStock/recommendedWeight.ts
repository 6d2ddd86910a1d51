import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';
import { findScale } from '../layout/scales';
import { GRAMS_PER_OUNCE, INCHES_PER_FOOT } from '../units';
import type { Car } from './schema';

// NMRA RP-20.1. The table, its filter and the editor all evaluate these SQL expressions.

/** A smaller difference would display as 0.0 oz, so it counts as none. */
const TOLERANCE_OUNCES = 0.05;

export interface WeightStandard {
  scaleName: string;
  initialOunces: number;
  ouncesPerScaleFoot: number;
}

/** Returns null when the layout has no scale, or one that RP-20.1 does not cover. */
export async function getWeightStandard(database: Database): Promise<WeightStandard | null> {
  const layout = await database.selectFrom('Layout').select('scale').executeTakeFirst();
  const scale = layout && findScale(layout.scale);
  if (!scale?.carWeight) return null;
  return {
    scaleName: scale.name,
    initialOunces: scale.carWeight.initial,
    ouncesPerScaleFoot: (scale.carWeight.perInch * INCHES_PER_FOOT) / scale.ratio,
  };
}

export function buildWeightInOunces(column: 'emptyWeight' | 'loadedWeight') {
  return sql<
    number | null
  >`(${sql.ref(column)} / iif(weightUnit = 'g', ${sql.lit(GRAMS_PER_OUNCE)}, 1.0))`;
}

function buildRecommendedOunces(standard: WeightStandard | null) {
  if (!standard) return sql<number | null>`null`;
  return sql<
    number | null
  >`(${standard.initialOunces} + ${standard.ouncesPerScaleFoot} * nullif(lengthScaleFeet, 0))`;
}

/** Negative when underweight. Null without a standard, a length or an empty weight. */
export function buildExcessOunces(standard: WeightStandard | null) {
  const difference = sql`(${buildWeightInOunces('emptyWeight')} - ${buildRecommendedOunces(standard)})`;
  return sql<number | null>`iif(abs(${difference}) <= ${TOLERANCE_OUNCES}, 0, ${difference})`;
}

export function matchUnderweight(standard: WeightStandard | null) {
  return sql<SqlBool>`${buildExcessOunces(standard)} < 0`;
}

type CarMeasurements = Pick<Car, 'emptyWeight' | 'weightUnit' | 'lengthScaleFeet'>;

/** Compares unsaved measurements with the standard. Returns null when no recommendation exists. */
export async function assessCarWeight(
  database: Database,
  { emptyWeight, weightUnit, lengthScaleFeet }: CarMeasurements,
) {
  const standard = await getWeightStandard(database);
  const car = database.selectNoFrom([
    sql.val(emptyWeight).as('emptyWeight'),
    sql.val(weightUnit).as('weightUnit'),
    sql.val(lengthScaleFeet).as('lengthScaleFeet'),
  ]);
  const { recommendedOunces, excessOunces } = await database
    .selectFrom(car.as('car'))
    .select([
      buildRecommendedOunces(standard).as('recommendedOunces'),
      buildExcessOunces(standard).as('excessOunces'),
    ])
    .executeTakeFirstOrThrow();
  if (standard === null || recommendedOunces === null) return null;
  return { scaleName: standard.scaleName, recommendedOunces, excessOunces };
}
