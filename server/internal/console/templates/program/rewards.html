{{define "actions"}}<a class="button primary" href="/console/program/rewards/new">{{icon "plus"}}{{t "program.addReward"}}</a>{{end}}

{{define "content"}}
{{template "programTabs" "rewards"}}
<section class="card">
  {{with .Data}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th>{{t "program.rewardName"}}</th><th>{{t "program.kind"}}</th><th class="numeric">{{t "program.price"}}</th><th>{{t "common.status"}}</th>
          <th><span class="visually-hidden">{{t "common.actions"}}</span></th>
        </tr>
      </thead>
      <tbody>
        {{range .}}
        {{$path := print "/console/program/rewards/" .ID}}
        <tr>
          <th scope="row">{{localize .Name}}<small class="prose">{{localize .Instructions}}</small></th>
          <td class="nowrap">{{t (print "program.kind." .Kind)}}</td>
          <td class="numeric">{{number .PointsPerUnit}}</td>
          <td>{{template "activeBadge" .Active}}</td>
          <td class="cell-actions">
            <a class="button small" href="{{$path}}">{{t "common.edit"}}</a>
            <form method="post" action="{{$path}}/active">
              {{if .Active}}<button class="button small danger" name="active" value="false" data-confirm="{{t "program.retireRewardQuestion" "Name" (localize .Name)}}">{{t "program.retire"}}</button>
              {{else}}<button class="button small" name="active" value="true">{{t "program.restore"}}</button>{{end}}
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
  {{template "empty" empty "gift" (t "program.noRewards") (t "program.noRewardsAdvice")}}
  {{end}}
</section>
{{end}}
