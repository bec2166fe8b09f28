// Where pages report on their visitors. One that is missing here still sends nothing unasked.

const HOSTS = `
  2o7.net adnxs.com adsrvr.org amazon-adsystem.com amplitude.com bat.bing.com bugsnag.com
  chartbeat.net clarity.ms cloudflareinsights.com contentsquare.net criteo.com datadoghq.com
  demdex.net doubleclick.net fullstory.com google-analytics.com googleadservices.com
  googlesyndication.com googletagmanager.com heapanalytics.com hotjar.com hotjar.io klaviyo.com
  mc.yandex.ru mixpanel.com mouseflow.com nr-data.net omtrdc.net optimizely.com outbrain.com
  plausible.io posthog.com quantserve.com scorecardresearch.com segment.com segment.io sentry.io
  taboola.com`
  .trim()
  .split(/\s+/)

/** Telling enough on the site itself, where `/track` may follow a parcel. */
const PATH_ANYWHERE =
  /\/(analytics|beacon|telemetry|cdn-cgi\/rum|[gj]\/collect|csp-report|(matomo|piwik)\.php)(\/|$)/i

const PATH_ELSEWHERE =
  /\/(collect|events?|hit|impressions?|logs?|metrics|p|ping|pixel|rum|stats|tr|track(ing)?)\/?$/i
const HOST_ELSEWHERE = /(^|[.-])(ads?|analytics|metrics|pixel|stats|telemetry|track(er|ing)?)[.-]/

export function isTracker({ hostname, pathname }: URL, isElsewhere: boolean): boolean {
  if (PATH_ANYWHERE.test(pathname)) return true
  if (!isElsewhere) return false
  const isListed = HOSTS.some((host) => `.${hostname}`.endsWith(`.${host}`))
  return isListed || PATH_ELSEWHERE.test(pathname) || HOST_ELSEWHERE.test(hostname)
}
