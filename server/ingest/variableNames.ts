import type { LayerId } from "@/ocean/api/layers";

/** CF standard names, then providers' usual variable names in lower case. The best comes first. */
export type KnownNames = { standard: string[]; usual: string[]; optional?: boolean };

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

function wind(direction: string, axis: string, letter: string): KnownNames {
  const usual = [
    "*10",
    "*10m",
    "10*",
    "*grd10m",
    "*grd_10maboveground",
    "*-component_of_wind_height_above_ground",
    "*-component_of_wind_surface",
    "*grdsfc",
    "*wnd",
    "wind_*",
    "*_wind",
    "*wind",
  ];
  return {
    standard: [`${direction}_wind`, `${axis}_wind`],
    usual: [...usual.map((name) => name.replace("*", letter)), `${direction}_wind`],
  };
}

/** One entry for each variable that a layer is read from. */
export const KNOWN_NAMES: Record<LayerId, KnownNames[]> = {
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
  wind: [
    wind("eastward", "x", "u"),
    wind("northward", "y", "v"),
    {
      standard: ["wind_speed_of_gust"],
      usual: [
        "wind_speed_gust_surface",
        "gust",
        "gustsfc",
        "gust_surface",
        "wind_gust",
        "i10fg",
        "fg10",
        "10fg",
      ],
      optional: true,
    },
  ],
  waves: [
    {
      standard: ["sea_surface_wave_significant_height"],
      usual: [
        "significant_height_of_combined_wind_waves_and_swell_surface",
        "vhm0",
        "swh",
        "hs",
        "thgt",
        "htsgwsfc",
        "htsgw_surface",
        "htsgw",
      ],
    },
    {
      standard: [
        "sea_surface_wave_period_at_variance_spectral_density_maximum",
        "sea_surface_wave_mean_period",
      ],
      usual: [
        "primary_wave_mean_period_surface",
        "vtpk",
        "tper",
        "pp1d",
        "tp",
        "perpwsfc",
        "perpw_surface",
        "perpw",
        "mwp",
        "vtm10",
        "vtm02",
        "t02",
      ],
      optional: true,
    },
    {
      standard: [
        "sea_surface_wave_from_direction",
        "sea_surface_wave_to_direction",
        "sea_surface_wave_from_direction_at_variance_spectral_density_maximum",
      ],
      usual: [
        "primary_wave_direction_surface",
        "vmdr",
        "tdir",
        "mwd",
        "dirpwsfc",
        "dirpw_surface",
        "dirpw",
        "dir",
        "dp",
      ],
      optional: true,
    },
  ],
};
