import { useCallback, useEffect, useState } from "react";

import { getThumbnailUri } from "../services/mediaPaths";
import { getThumbnailCache, type ThumbnailResult } from "../services/thumbnailService";
import type { Capture } from "../types/records";
import { useDeviceServices } from "./useDeviceServices";

interface Thumbnail {
  status: "loading" | Exclude<ThumbnailResult, "aborted">;
  uri: string;
  /** Rebuilds the thumbnail once: the system can purge the cache directory at any time. */
  handleImageError: () => void;
}

/** State is tagged with what it belongs to, because a recycled row keeps its state for the next capture. */
export function useThumbnail({ id, kind, fileUri, lastVerify }: Capture): Thumbnail {
  const device = useDeviceServices();
  const cache = getThumbnailCache(device);
  const [imageErrors, setImageErrors] = useState({ id, count: 0 });
  const [settled, setSettled] = useState<{ requestKey: string; status: Thumbnail["status"] } | null>(null);
  if (imageErrors.id !== id) setImageErrors({ id, count: 0 });
  const requestKey = `${id} ${lastVerify} ${imageErrors.count}`;

  useEffect(() => {
    const controller = new AbortController();
    void cache.request({ id, kind, fileUri }, controller.signal).then((status) => {
      if (status !== "aborted" && !controller.signal.aborted) setSettled({ requestKey, status });
    });
    return () => controller.abort();
  }, [cache, id, kind, fileUri, requestKey]);

  const handleImageError = useCallback(() => {
    setImageErrors((errors) => (errors.id === id ? { id, count: errors.count + 1 } : errors));
  }, [id]);

  function getStatus(): Thumbnail["status"] {
    if (lastVerify === "missing") return "missing";
    const status = settled?.requestKey === requestKey ? settled.status : null;
    if (imageErrors.count > 1) return status === "missing" ? status : "failed";
    return status ?? (imageErrors.count === 0 && cache.isReady(id) ? "ready" : "loading");
  }

  return { status: getStatus(), uri: getThumbnailUri(device, id), handleImageError };
}
