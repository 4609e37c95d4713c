import { MINUTE } from '@fole/core';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useApi } from '../../../shared/api/api';
import { selectCircle } from '../../../shared/sync/friendsSlice';
import { selectServerNews, syncRequested } from '../../../shared/sync/syncSlice';
import { fetchCircle } from '../services/fetchCircle';

/** The saved circle, kept fresh while its screen is on show. `problem` says why it is stale. */
export function useCircle() {
  const api = useApi();
  const dispatch = useDispatch();
  const [client] = useState(() => new QueryClient());
  const [problem, setProblem] = useState(null);
  const news = useSelector(selectServerNews);
  const seenNews = useRef(news);

  async function queryFn({ signal }) {
    // The query forgets its failure as each new fetch starts, which would make the notice flicker.
    const updatedAt = await fetchCircle({ api, dispatch, signal }).catch((error) => {
      if (!signal.aborted) setProblem(error);
      throw error;
    });
    setProblem(null);
    return updatedAt;
  }

  const { isFetching, failureCount } = useQuery(
    {
      queryKey: ['circle'],
      queryFn,
      enabled: useIsFocused(),
      networkMode: 'always',
      refetchInterval: MINUTE,
      retry: (failures, error) => error.isPassing && failures < 4,
      gcTime: 0,
    },
    client,
  );

  useEffect(() => {
    if (seenNews.current === news) return;
    seenNews.current = news;
    client.cancelQueries().then(() => client.invalidateQueries());
  }, [client, news]);

  return {
    circle: useSelector(selectCircle),
    problem,
    isRefreshing: isFetching && failureCount === 0,
    refresh: () => dispatch(syncRequested()),
  };
}
