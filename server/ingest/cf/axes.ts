import { textOf, type Dataset, type Variable } from "../netcdf/dataset";
import { straighten, type Horizontals } from "./straighten";
import { conversionFrom } from "./units";

/** The variables that place a gridded variable's cells. `time` and `depth` may be scalars. */
export type Axes = Horizontals & { time?: Variable; depth?: Variable };

const HORIZONTAL = {
  latitude: {
    units: /^deg(rees?)?[-_ .]?n(orth)?$/i,
    names: /^((nav_)?lat(itude)?s?|y)$/i,
    axis: "Y",
  },
  longitude: {
    units: /^deg(rees?)?[-_ .]?e(ast)?$/i,
    names: /^((nav_)?lon(g|gitude)?s?|x)$/i,
    axis: "X",
  },
};

type Horizontal = keyof typeof HORIZONTAL;

/** A variable's name without the groups that hold it, in lower case. */
export function shortName({ name }: Variable): string {
  return name.slice(name.lastIndexOf("/") + 1).toLowerCase();
}

export function findAxes(dataset: Dataset, variable: Variable): Axes {
  const found = {
    latitude: findHorizontal(dataset, variable, "latitude"),
    longitude: findHorizontal(dataset, variable, "longitude"),
  };
  const areLines = Object.values(found).every(({ shape }) => shape.length === 1);
  const { latitude, longitude } = areLines ? found : straighten(found);
  if (latitude.dimensions[0] === longitude.dimensions[0]) {
    throw new Error(`${variable.name} is a list of points, not a latitude and longitude grid`);
  }
  const unexplainedBy = (...axes: (Variable | undefined)[]): string[] =>
    variable.dimensions.filter((name) => !axes.some((axis) => axis?.dimensions[0] === name));

  const times = axesAlong(dataset, unexplainedBy(latitude, longitude)).filter(isTime);
  const time =
    times.find((axis) => !isRunTime(axis)) ?? times.at(0) ?? findScalarTime(dataset, variable);
  const depth =
    axesAlong(dataset, unexplainedBy(latitude, longitude, time)).find(isDepth) ??
    findScalarDepth(dataset, variable);

  for (const name of unexplainedBy(latitude, longitude, time, depth)) {
    const length = variable.shape[variable.dimensions.indexOf(name)];
    if (length !== 1) {
      throw new Error(
        `${variable.name} has ${length} steps of ${name}, which is no time or depth axis`,
      );
    }
  }
  return { latitude, longitude, time, depth };
}

/** The one-dimensional variables along some dimensions, those named after their dimension first. */
function axesAlong({ variables }: Dataset, names: string[]): Variable[] {
  const isOwn = (axis: Variable): number => Number(axis.name === axis.dimensions[0]);
  return variables
    .filter(({ dimensions }) => dimensions.length === 1 && names.includes(dimensions[0]))
    .sort((a, b) => isOwn(b) - isOwn(a));
}

function findHorizontal(dataset: Dataset, variable: Variable, role: Horizontal): Variable {
  const fits = (candidate: Variable): boolean => isHorizontal(candidate, role);
  const axis = axesAlong(dataset, variable.dimensions).find(fits);
  const curved = dataset.variables.find(
    (other) =>
      other.shape.length > 1 &&
      other.dimensions.every((name) => variable.dimensions.includes(name)) &&
      fits(other),
  );
  // Beside two-dimensional coordinates, an X or Y without units only numbers the cells.
  if (axis && (!curved || textOf(axis, "units"))) return axis;
  if (curved) return curved;
  throw new Error(
    `${variable.name} has no ${role} axis: regrid the file to regular latitudes and longitudes`,
  );
}

function isHorizontal(axis: Variable, role: Horizontal): boolean {
  const signs = HORIZONTAL[role];
  const units = textOf(axis, "units");
  if (signs.units.test(units)) return true;
  // Projected and rotated axes are called X and Y too, but give themselves away here.
  if (!/^(deg(rees?)?)?$/i.test(units)) return false;
  const standardName = textOf(axis, "standard_name").toLowerCase();
  if (standardName) return standardName === role;
  return signs.names.test(shortName(axis)) || textOf(axis, "axis") === signs.axis;
}

function isNamedTime(axis: Variable): boolean {
  return (textOf(axis, "standard_name") || shortName(axis)).toLowerCase() === "time";
}

function isTime(axis: Variable): boolean {
  return (
    isNamedTime(axis) || textOf(axis, "axis") === "T" || / since /i.test(textOf(axis, "units"))
  );
}

/** When a model was run, as against the time that a step of it is for. */
export function isRunTime(axis: Variable): boolean {
  return [textOf(axis, "standard_name"), shortName(axis)].some((name) =>
    /^(forecast_reference_time|reftime\d*|time\d*_run)$/.test(name),
  );
}

function findScalarTime({ variables }: Dataset, variable: Variable): Variable | undefined {
  const scalars = variables.filter(({ shape }) => shape.every((length) => length === 1));
  const listed = textOf(variable, "coordinates").split(" ");
  // A forecast also lists the time of its run, so the one called time goes first.
  return (
    scalars.find(isNamedTime) ?? scalars.find((axis) => listed.includes(axis.name) && isTime(axis))
  );
}

function isDepth(axis: Variable): boolean {
  return (
    axis.attributes.has("positive") ||
    textOf(axis, "axis") === "Z" ||
    shortName(axis).startsWith("depth") ||
    conversionFrom(textOf(axis, "units"), "length") !== null
  );
}

/** Tools that pick one level of a model leave its depth behind as a single number. */
function findScalarDepth({ variables }: Dataset, variable: Variable): Variable | undefined {
  const listed = textOf(variable, "coordinates").split(" ");
  return variables.find((axis) => {
    const isScalar =
      axis.shape.length === 0 || (axis.shape.join() === "1" && listed.includes(axis.name));
    const isVertical =
      textOf(axis, "positive").toLowerCase() === "down" ||
      /^(depth\w?|height|z|z?lev(el)?)$/.test(textOf(axis, "standard_name") || shortName(axis));
    return isScalar && isVertical && conversionFrom(textOf(axis, "units") || "m", "length");
  });
}
