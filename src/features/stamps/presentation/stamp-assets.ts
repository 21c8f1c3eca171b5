import akihabara from '../../../../assets/stamps/akihabara.png';
import ashiharabashi from '../../../../assets/stamps/ashiharabashi.png';
import bentencho from '../../../../assets/stamps/bentencho.png';
import ebisu from '../../../../assets/stamps/ebisu.png';
import fukushima from '../../../../assets/stamps/fukushima.png';
import gotanda from '../../../../assets/stamps/gotanda.png';
import hamamatsucho from '../../../../assets/stamps/hamamatsucho.png';
import harajuku from '../../../../assets/stamps/harajuku.png';
import ikebukuro from '../../../../assets/stamps/ikebukuro.png';
import imamiya from '../../../../assets/stamps/imamiya.png';
import kanda from '../../../../assets/stamps/kanda.png';
import komagome from '../../../../assets/stamps/komagome.png';
import kyobashi from '../../../../assets/stamps/kyobashi.png';
import meguro from '../../../../assets/stamps/meguro.png';
import mejiro from '../../../../assets/stamps/mejiro.png';
import momodani from '../../../../assets/stamps/momodani.png';
import morinomiya from '../../../../assets/stamps/morinomiya.png';
import nippori from '../../../../assets/stamps/nippori.png';
import nishiNippori from '../../../../assets/stamps/nishi-nippori.png';
import nishikujo from '../../../../assets/stamps/nishikujo.png';
import noda from '../../../../assets/stamps/noda.png';
import okachimachi from '../../../../assets/stamps/okachimachi.png';
import osaka from '../../../../assets/stamps/osaka.png';
import osakajokoen from '../../../../assets/stamps/osakajokoen.png';
import osaki from '../../../../assets/stamps/osaki.png';
import otsuka from '../../../../assets/stamps/otsuka.png';
import sakuranomiya from '../../../../assets/stamps/sakuranomiya.png';
import shibuya from '../../../../assets/stamps/shibuya.png';
import shimbashi from '../../../../assets/stamps/shimbashi.png';
import shinImamiya from '../../../../assets/stamps/shin-imamiya.png';
import shinOkubo from '../../../../assets/stamps/shin-okubo.png';
import shinagawa from '../../../../assets/stamps/shinagawa.png';
import shinjuku from '../../../../assets/stamps/shinjuku.png';
import sugamo from '../../../../assets/stamps/sugamo.png';
import tabata from '../../../../assets/stamps/tabata.png';
import taisho from '../../../../assets/stamps/taisho.png';
import takadanobaba from '../../../../assets/stamps/takadanobaba.png';
import takanawaGateway from '../../../../assets/stamps/takanawa-gateway.png';
import tamachi from '../../../../assets/stamps/tamachi.png';
import tamatsukuri from '../../../../assets/stamps/tamatsukuri.png';
import temma from '../../../../assets/stamps/temma.png';
import tennoji from '../../../../assets/stamps/tennoji.png';
import teradacho from '../../../../assets/stamps/teradacho.png';
import tokyo from '../../../../assets/stamps/tokyo.png';
import tsuruhashi from '../../../../assets/stamps/tsuruhashi.png';
import ueno from '../../../../assets/stamps/ueno.png';
import uguisudani from '../../../../assets/stamps/uguisudani.png';
import yoyogi from '../../../../assets/stamps/yoyogi.png';
import yurakucho from '../../../../assets/stamps/yurakucho.png';

/** Bundled images by `Station.stampAsset`. Metro needs each path as a literal. */
export const STAMP_ASSETS: Readonly<Record<string, number>> = {
  'stamps/tokyo.png': tokyo,
  'stamps/yurakucho.png': yurakucho,
  'stamps/shimbashi.png': shimbashi,
  'stamps/hamamatsucho.png': hamamatsucho,
  'stamps/tamachi.png': tamachi,
  'stamps/takanawa-gateway.png': takanawaGateway,
  'stamps/shinagawa.png': shinagawa,
  'stamps/osaki.png': osaki,
  'stamps/gotanda.png': gotanda,
  'stamps/meguro.png': meguro,
  'stamps/ebisu.png': ebisu,
  'stamps/shibuya.png': shibuya,
  'stamps/harajuku.png': harajuku,
  'stamps/yoyogi.png': yoyogi,
  'stamps/shinjuku.png': shinjuku,
  'stamps/shin-okubo.png': shinOkubo,
  'stamps/takadanobaba.png': takadanobaba,
  'stamps/mejiro.png': mejiro,
  'stamps/ikebukuro.png': ikebukuro,
  'stamps/otsuka.png': otsuka,
  'stamps/sugamo.png': sugamo,
  'stamps/komagome.png': komagome,
  'stamps/tabata.png': tabata,
  'stamps/nishi-nippori.png': nishiNippori,
  'stamps/nippori.png': nippori,
  'stamps/uguisudani.png': uguisudani,
  'stamps/ueno.png': ueno,
  'stamps/okachimachi.png': okachimachi,
  'stamps/akihabara.png': akihabara,
  'stamps/kanda.png': kanda,
  'stamps/osaka.png': osaka,
  'stamps/temma.png': temma,
  'stamps/sakuranomiya.png': sakuranomiya,
  'stamps/kyobashi.png': kyobashi,
  'stamps/osakajokoen.png': osakajokoen,
  'stamps/morinomiya.png': morinomiya,
  'stamps/tamatsukuri.png': tamatsukuri,
  'stamps/tsuruhashi.png': tsuruhashi,
  'stamps/momodani.png': momodani,
  'stamps/teradacho.png': teradacho,
  'stamps/tennoji.png': tennoji,
  'stamps/shin-imamiya.png': shinImamiya,
  'stamps/imamiya.png': imamiya,
  'stamps/ashiharabashi.png': ashiharabashi,
  'stamps/taisho.png': taisho,
  'stamps/bentencho.png': bentencho,
  'stamps/nishikujo.png': nishikujo,
  'stamps/noda.png': noda,
  'stamps/fukushima.png': fukushima,
};
