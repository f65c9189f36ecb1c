/**
 * An Esri .prj names its datum but not how far that lies from WGS84, which can be 200 m. These are the EPSG
 * registry's shifts, in TOWGS84 form, for national datums whose Esri names proj4 does not know.
 */
const shifts = new Map(
  Object.entries({
    D_Arc_1960: '-160,-6,-302',
    D_Australian_1966: '-133,-48,148',
    D_Australian_1984: '-116,-50.47,141.69,0.23,0.39,0.344,0.0983',
    D_Belge_1972: '-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747',
    D_Campo_Inchauspe: '-148,136,90',
    D_Corrego_Alegre: '-206,172,-6',
    D_Deutsches_Hauptdreiecksnetz: '598.1,73.7,418.2,0.202,0.045,-2.455,6.7',
    D_European_1950: '-87,-98,-121',
    D_GGRS_1987: '-199.87,74.79,246.62',
    D_Hungarian_1972: '52.684,-71.194,-13.975,-0.312,-0.1063,-0.3729,1.0191',
    D_KKJ: '-96.062,-82.428,-121.753,4.801,0.345,-1.376,1.496',
    D_Lisbon: '-304.046,-60.576,103.64',
    D_Monte_Mario: '-104.1,-49.1,-9.9,0.971,-2.917,0.714,-11.68',
    D_North_American_1927: '-8,160,176',
    D_NTF: '-168,-60,320',
    D_Provisional_S_American_1956: '-288,175,-376',
    D_Pulkovo_1942: '23.92,-141.27,-80.9,0,0.35,0.82,-0.12',
    D_Pulkovo_1942_Adj_1958: '2.3287,-147.0425,-92.0802,-0.3092483,0.32482185,0.49729934,5.68906266',
    D_RT_1990: '414.1,41.3,603.1,-0.855,2.141,-7.023,0',
    D_South_American_1969: '-66.87,4.37,-38.52',
    D_TM75: '482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15',
  }),
);

/** A .prj in the words that proj4 needs. */
export const spelledOut = (prj: string) =>
  prj
    .replace(/"Longitude_Of_Origin"/i, '"Central_Meridian"')
    .replace(/DATUM\["(\w+)",(\s*SPHEROID\[[^\]]*\])\s*\]/, (datum, name: string, spheroid: string) =>
      shifts.has(name) ? `DATUM["Shifted",${spheroid},TOWGS84[${shifts.get(name)}]]` : datum,
    );
