import type { SeaLayerId } from "@/ocean/api/layers";

/** CF standard names, then providers' usual variable names in lower case. The best comes first. */
export type KnownNames = { standard: string[]; usual: string[] };

const WATER_TEMPERATURE: KnownNames = {
  standard: [
    "sea_water_temperature",
    "sea_water_potential_temperature",
    "sea_water_conservative_temperature",
  ],
  usual: ["water_temp", "thetao", "temp", "temperature", "t_an", "votemper", "pottmp", "to"],
};

function velocity(direction: string, axis: string, letter: string): KnownNames {
  return {
    standard: [
      `surface_${direction}_sea_water_velocity`,
      `${direction}_sea_water_velocity`,
      `surface_geostrophic_${direction}_sea_water_velocity`,
      `surface_${direction}_geostrophic_sea_water_velocity`,
      `geostrophic_${direction}_sea_water_velocity`,
      `surface_sea_water_${axis}_velocity`,
      `sea_water_${axis}_velocity`,
    ],
    usual: ["water_*", "*_current", "*o", "*", "*gos", "*cur", "*vel", "*_velocity", "ss*"].map(
      (name) => name.replace("*", letter),
    ),
  };
}

/** One entry for each band of a layer. */
export const KNOWN_NAMES: Record<SeaLayerId, KnownNames[]> = {
  sst: [
    {
      standard: [
        "sea_surface_foundation_temperature",
        "sea_surface_temperature",
        "sea_surface_subskin_temperature",
        "sea_surface_skin_temperature",
        ...WATER_TEMPERATURE.standard,
      ],
      usual: [
        "analysed_sst",
        "sst",
        "sea_surface_temperature",
        "crw_sst",
        "sst4",
        "tos",
        ...WATER_TEMPERATURE.usual,
      ],
    },
  ],
  chl: [
    {
      standard: [
        "mass_concentration_of_chlorophyll_a_in_sea_water",
        "mass_concentration_of_chlorophyll_in_sea_water",
        "mass_concentration_chlorophyll_concentration_in_sea_water",
        "concentration_of_chlorophyll_in_sea_water",
        "chlorophyll_concentration_in_sea_water",
      ],
      usual: [
        "chlor_a",
        "chla",
        "chl",
        "chl_a",
        "chlorophyll",
        "chlorophyll_a",
        "chl_oci",
        "chl_ocx",
      ],
    },
  ],
  currents: [velocity("eastward", "x", "u"), velocity("northward", "y", "v")],
  sla: [
    {
      standard: ["sea_surface_height_above_sea_level", "sea_surface_height_above_mean_sea_level"],
      usual: ["sla", "ssha", "sea_level_anomaly"],
    },
  ],
  thermocline: [
    { ...WATER_TEMPERATURE, usual: [...WATER_TEMPERATURE.usual, "iso20c", "d20", "z20"] },
  ],
  bathy: [
    {
      standard: [
        "sea_floor_depth_below_sea_surface",
        "sea_floor_depth_below_mean_sea_level",
        "sea_floor_depth_below_sea_level",
        "sea_floor_depth_below_geoid",
        "sea_floor_depth",
        "height_above_mean_sea_level",
        "height_above_reference_ellipsoid",
        "bedrock_altitude",
        "surface_altitude",
        "altitude",
        "height",
      ],
      usual: [
        "z",
        "elevation",
        "altitude",
        "topo",
        "rose",
        "bathymetry",
        "bathy",
        "depth",
        "deptho",
        "band1",
      ],
    },
  ],
};
